import {execFileSync} from 'node:child_process';
import {cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';

const ALLOWED = ['ACCESS_NETWORK_STATE', 'INTERNET', 'POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE', 'WAKE_LOCK'].map(name => `android.permission.${name}`);

let folder;
const read = path => readFileSync(join(folder, path), 'utf8');
const permissionsIn = (manifest, isRemoved) =>
  [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)].filter(([tag]) => tag.includes('tools:node="remove"') === isRemoved).map(([, name]) => name);

const expo = (args, cwd) =>
  execFileSync(process.execPath, [resolve('node_modules/expo/bin', args[0]), ...args.slice(1)], {
    cwd,
    encoding: 'utf8',
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1'},
  });

// Generates the native projects in a temporary copy, from the template inside the expo package. It needs no SDK.
beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'river-prebuild-'));
  ['package.json', 'app.config.ts', 'plugins', 'assets'].forEach(name => cpSync(name, join(folder, name), {recursive: true}));
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  expo(['cli', 'prebuild', '--no-install', '--template', resolve('node_modules/expo/template.tgz')], folder);
}, 180_000);

afterAll(() => rmSync(folder, {recursive: true}));

describe('Android', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');

  test('after merging the libraries’ manifests, only the needed permissions remain, and none is for location', () => {
    const {modules} = JSON.parse(expo(['autolinking', 'resolve', '--platform', 'android', '--json']));
    const {dependencies} = JSON.parse(expo(['autolinking', 'react-native-config', '--platform', 'android', '--json']));
    const sources = [
      ...modules.flatMap(module => module.projects.map(project => project.sourceDir)),
      ...Object.values(dependencies).flatMap(library => library.platforms.android?.sourceDir ?? []),
    ];
    const libraryManifests = sources.flatMap(source =>
      readdirSync(source, {recursive: true})
        .filter(file => /main.AndroidManifest\.xml$/.test(file))
        .map(file => readFileSync(join(source, file), 'utf8')),
    );
    const removed = permissionsIn(manifest(), true);
    const asked = [manifest(), ...libraryManifests].flatMap(text => permissionsIn(text, false));

    expect(asked).toEqual(expect.arrayContaining(['android.permission.ACCESS_WIFI_STATE', 'android.permission.POST_NOTIFICATIONS']));
    expect(asked.filter(name => !removed.includes(name) && !ALLOWED.includes(name))).toEqual([]);
    expect(removed.filter(name => name.endsWith('_LOCATION'))).toHaveLength(3);
    expect(removed).toContain('com.google.android.c2dm.permission.RECEIVE');
    expect(removed.filter(name => ALLOWED.includes(name))).toEqual([]);
  });

  test('app data is not backed up, Firebase does not start, and there is no update service', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:name="firebase_messaging_auto_init_enabled" android:value="false"');
    expect(manifest()).toContain('android:name="expo.modules.updates.ENABLED" android:value="false"');
    expect(readdirSync(folder).concat(readdirSync(join(folder, 'android/app')))).not.toContain('google-services.json');
    expect(read('android/app/build.gradle')).not.toContain('google-services');
  });

  test('storage may grow past 6 MB', () => {
    expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64');
  });
});

describe('iOS', () => {
  const file = name => read(`ios/RiverDischargeWatch/${name}`);

  test('there is no push entitlement, and no prompt for location or anything else', () => {
    expect(file('RiverDischargeWatch.entitlements')).not.toContain('<key>');
    expect(file('Info.plist')).not.toMatch(/UsageDescription|remote-notification|location/i);
  });

  test('a launch with no scene starts the runtime once the factory exists, so the background task can run', () => {
    expect(file('Info.plist')).toContain('UIApplicationSceneManifest');
    expect(file('AppDelegate.swift')).toMatch(
      /reactNativeFactory = factory.*connectedScenes\.isEmpty \{\s*factory\.rootViewFactory\.initializeReactHost\(.*return super\.application/s,
    );
  });

  test('React Native still has the call that this needs', () => {
    const header = readFileSync('node_modules/react-native/Libraries/AppDelegate/RCTRootViewFactory.h', 'utf8');
    expect(header).toMatch(/initializeReactHostWithLaunchOptions:[^;]*bundleConfiguration:[^;]*devMenuConfiguration:[^;:]*;/);
  });

  test('the background task is declared', () => {
    expect(file('Info.plist')).toMatch(/UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>processing/);
    expect(file('Info.plist')).toContain('com.expo.modules.backgroundtask.processing');
  });
});
