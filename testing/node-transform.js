const babel = require('babel-jest').default;

module.exports = babel.createTransformer({
  configFile: false,
  presets: ['@babel/preset-typescript'],
  plugins: ['@babel/plugin-transform-modules-commonjs'],
});
