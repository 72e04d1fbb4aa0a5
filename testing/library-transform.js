const { transformSync } = require('esbuild');

/** For libraries that need no Babel plugin under Jest: esbuild is ten times as fast. */
exports.process = (source, path, { transformerConfig }) =>
  transformSync(source, {
    loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    jsxImportSource: 'nativewind',
    define: { 'process.env.EXPO_OS': `"${transformerConfig.platform}"` },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
