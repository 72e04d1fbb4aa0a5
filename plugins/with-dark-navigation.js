const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** On a phone in light mode, Android would lay a white bar under its three buttons. */
module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:enforceNavigationBarContrast',
      value: 'false',
      targetApi: '29',
    });
    return mod;
  });
