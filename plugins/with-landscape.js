const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Expo's "landscape" means one way up on Android; a cable decides which way a phone lies. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
      mod.modResults,
    );
    activity.$['android:screenOrientation'] = 'sensorLandscape';
    // Android 16 otherwise ignores the orientation on a tablet.
    activity.property = [
      {
        $: {
          'android:name':
            'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY',
          'android:value': 'true',
        },
      },
    ];
    return mod;
  });
