const {CodeGenerator, withAppDelegate} = require('expo/config-plugins');

// Starting the runtime twice does nothing, so a scene that connects later simply uses it.
const START_RUNTIME = `    DispatchQueue.main.async {
      if application.connectedScenes.isEmpty {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: launchOptions,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default() ?? RCTDevMenuConfiguration()
        )
      }
    }`;

/** Expo starts React Native when a scene connects. A background launch connects none, so its task would wait for ever. */
module.exports = config =>
  withAppDelegate(config, mod => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: START_RUNTIME,
      tag: 'background-launch',
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });
