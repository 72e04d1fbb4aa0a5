module.exports = {
  content: [
    './app/**/*.tsx',
    './src/{templates,components,helpers}/**/*.{ts,tsx}',
  ],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...require('./src/helpers/colours.json'),
    },
  },
};
