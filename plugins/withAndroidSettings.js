const { AndroidConfig, withAndroidManifest, withGradleProperties, withPlugins } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** On a phone set to Arabic or Hebrew, React Native would swap left and right, and so misplace crops and marks. */
const withLeftToRight = (config) =>
  withAndroidManifest(config, (mod) => {
    getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'false';
    return mod;
  });

/** The WebView reaches Google through Play services, which takes no permission of the app's. */
const withSilentWebView = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.EnableSafeBrowsing', 'false');
    return mod;
  });

/** At its usual 6 MB, the index would fill up and every job would end in "Not enough free storage". */
const withRoomyIndex = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', '200');
    return mod;
  });

module.exports = (config) => withPlugins(config, [withLeftToRight, withSilentWebView, withRoomyIndex]);
