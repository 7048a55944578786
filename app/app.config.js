const ID = 'org.noticeexplainer.app';
const GREEN = '#0A5751';

const FONT_FAMILIES = {
  european: 'Noto Sans',
  arabic: 'Noto Sans Arabic',
  chinese: 'Noto Sans SC',
  devanagari: 'Noto Sans Devanagari',
  gurmukhi: 'Noto Sans Gurmukhi',
  bengali: 'Noto Sans Bengali',
};

const fonts = Object.entries(FONT_FAMILIES).map(([script, fontFamily]) => ({
  fontFamily,
  fontDefinitions: [
    { path: `./assets/fonts/${script}-regular.ttf`, weight: 400 },
    { path: `./assets/fonts/${script}-bold.ttf`, weight: 700 },
  ],
}));
const fontFiles = fonts.flatMap(({ fontDefinitions }) => fontDefinitions.map(({ path }) => path));

module.exports = {
  name: 'Notice Explainer',
  slug: 'notice-explainer',
  scheme: 'notice-explainer',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false, checkAutomatically: 'NEVER' },
  ios: { bundleIdentifier: ID, supportsTablet: true },
  android: {
    package: ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: GREEN },
    // Libraries ask for these. The system's pickers need no storage permission, and nothing is pushed to us.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    // First in the list runs last, after the plugins whose additions it takes out.
    './plugins/withNoPush',
    './plugins/voice/index.js',
    'expo-secure-store',
    'expo-local-authentication',
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-notifications', { color: GREEN }],
    // The layout follows the language chosen in the app, not the phone's.
    ['expo-localization', { supportsRTL: false }],
    ['expo-font', { android: { fonts }, ios: { fonts: fontFiles } }],
  ],
};
