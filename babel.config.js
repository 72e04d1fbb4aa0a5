// NativeWind brings its own copy of the worklets plugin, which takes no options.
const nativeWind = () => ({
  plugins: require('nativewind/babel')().plugins.filter(
    (plugin) => plugin !== 'react-native-reanimated/plugin',
  ),
});

/** Each runtime loads the app's bytecode. Otherwise workers evaluate text, which Hermes does not optimise. */
const BUNDLE_MODE = {
  bundleMode: true,
  strictGlobal: true,
  importForwarding: { relativePaths: ['src/services/pool.service.ts'] },
};

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  const hasWorkletRuntimes = !isWeb && !api.env('test');
  return {
    presets: [
      [
        'babel-preset-expo',
        { jsxImportSource: 'nativewind', worklets: false, reanimated: false },
      ],
      nativeWind,
    ],
    plugins: [
      ['react-native-worklets/plugin', hasWorkletRuntimes ? BUNDLE_MODE : {}],
    ],
  };
};
