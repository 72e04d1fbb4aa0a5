// Prints the stylesheet as Metro compiles it for NATIVEWIND_OS.
const { readFileSync } = require('node:fs');

const {
  cssToReactNativeRuntime,
} = require('react-native-css-interop/css-to-rn');
const postcss = require('postcss');
const tailwind = require('tailwindcss');

postcss([tailwind()])
  .process(readFileSync('global.css', 'utf8'), { from: 'global.css' })
  .then(({ css }) => {
    const options = { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] };
    process.stdout.write(JSON.stringify(cssToReactNativeRuntime(css, options)));
  });
