module.exports = {
  '*.{js,mjs,ts,tsx}': 'eslint --fix --max-warnings 0',
  '*.{json,yml,md}': 'prettier --write',
};
