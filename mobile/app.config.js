const { version } = require('./package.json');
const { light, dark } = require('./src/theme/palette.json');

const APP_ID = process.env.SKI_BUDDY_APP_ID ?? 'app.skibuddy.mobile';

module.exports = {
  name: 'Ski Buddy',
  slug: 'ski-buddy',
  scheme: 'skibuddy',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, usesAppleSignIn: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: light.band },
    // Expo's template asks for these. The system's photo picker needs no access to storage.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', lang: 'en', favicon: './assets/favicon.png', themeColor: light.band },
  experiments: { baseUrl: '/app', reactCompiler: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-apple-authentication',
    'expo-font',
    'expo-image',
    'expo-localization',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icon-foreground.png',
        imageWidth: 240,
        backgroundColor: light.band,
        dark: { backgroundColor: dark.page },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Ski Buddy uses the photos that you choose for your profile.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Ski Buddy uses your location to show riders near you. Others see only a rough position, and only if you choose to share it.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
  ],
};
