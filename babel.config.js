// NativeWind brings its own copy of the worklets plugin, which takes no options.
const nativeWind = () => ({
  plugins: require('nativewind/babel')().plugins.filter(
    (plugin) => plugin !== 'react-native-reanimated/plugin',
  ),
});

// Worklets 0.10 lets a worklet use only imports that Babel calls constant, and @babel/traverse 7.29.20 calls none so.
const constantImports = () => ({
  visitor: {
    Function({ scope }) {
      for (const binding of Object.values(scope.getProgramParent().bindings))
        if (binding.kind === 'module') binding.constant = true;
    },
  },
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
    plugins: hasWorkletRuntimes
      ? [constantImports, ['react-native-worklets/plugin', BUNDLE_MODE]]
      : ['react-native-worklets/plugin'],
  };
};
