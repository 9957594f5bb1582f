import type {ExpoConfig} from 'expo/config';

const APP_ID = 'org.riverdischargewatch.app';

// Added by the template or by libraries, and of no use to this app.
const BLOCKED_PERMISSIONS = [
  ...[
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_WIFI_STATE',
    'READ_APP_BADGE',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ].map(name => `android.permission.${name}`),
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from a library inside expo-notifications.
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'River Discharge Watch',
  slug: 'river-discharge-watch',
  version: '0.2.0',
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: {bundleIdentifier: APP_ID, supportsTablet: true},
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#142D56'},
  },
  web: {output: 'single', favicon: './assets/icon.png'},
  plugins: [
    // Changes run in reverse order, so this one sees what expo-notifications has added.
    './plugins/withoutPush.js',
    './plugins/withLargerStorage.js',
    './plugins/withBackgroundLaunch.js',
    'expo-background-task',
    ['expo-notifications', {icon: './assets/notification-icon.png', color: '#096DD9'}],
    ['expo-splash-screen', {image: './assets/splash.png', imageWidth: 140, backgroundColor: '#F6F8FC'}],
  ],
};

export default config;
