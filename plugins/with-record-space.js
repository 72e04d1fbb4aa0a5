const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** AsyncStorage caps its database at 6 MB on Android. 100,000 files take up to half of this. */
const MEGABYTES = 512;

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter(({ key }) => key !== KEY),
      { type: 'property', key: KEY, value: String(MEGABYTES) },
    ];
    return mod;
  });
