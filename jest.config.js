const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@testing/(.*)$': '<rootDir>/testing/$1',
    '\\.css$': '<rootDir>/testing/empty.js',
    // The source, as Metro takes it: the compiled copy has lost its worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/__tests__/**/*.test.tsx', '**/__tests__/**/*.phone.test.ts'],
  testEnvironment: '<rootDir>/testing/phone-environment.js',
  setupFiles: ['<rootDir>/testing/phone-setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(.*react-native|@?expo|@gorhom|@shopify|nativewind|nanoid|standard-navigation))',
  ],
});

module.exports = {
  testTimeout: 300000,
  // The phone presets leak each suite's modules, and one process would run out of heap.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/__tests__/**/*.test.ts', '!**/*.phone.test.ts'],
      transform: { '\\.[jt]s$': '<rootDir>/testing/node-transform.js' },
      transformIgnorePatterns: ['node_modules/(?!nanoid)'],
      // Jest's sandbox makes each read of a global slow, which pixel loops feel.
      sandboxInjectedGlobals: ['Math'],
    },
    phone('ios'),
    phone('android'),
  ],
};
