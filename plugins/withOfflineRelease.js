const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

/** The template and the libraries ask for these, and the app uses none. */
const UNUSED = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'SYSTEM_ALERT_WINDOW',
  'WAKE_LOCK',
];

const removal = (name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } });

/** Removes them from the release alone, because a debug build needs the network to reach Metro. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        `${mod.modRequest.platformProjectRoot}/app/src/release/AndroidManifest.xml`,
        {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': UNUSED.map((name) => removal(`android.permission.${name}`)),
            // With this entry of expo-camera's, Play services would download ML Kit's barcode scanner at install.
            application: [{ 'meta-data': [removal('com.google.mlkit.vision.DEPENDENCIES')] }],
          },
        },
      );
      return mod;
    },
  ]);
