const { readdirSync, readFileSync } = require('node:fs');

/** Suites that ask for the platform, or use the pretend phone's own files. */
const platformSuites = readdirSync(`${__dirname}/src`, { recursive: true })
  .filter((path) => /\.test\.tsx?$/.test(path))
  .map((path) => `${__dirname}/src/${path}`)
  .filter((path) =>
    /Platform\.OS|@testing\/phone\//.test(readFileSync(path, 'utf8')),
  );

const shared = {
  // Jest's sandbox makes each read of a global slow, which pixel loops feel.
  sandboxInjectedGlobals: ['Math'],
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

const phone = (platform, testMatch) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  testEnvironment: '<rootDir>/testing/phone-environment.js',
  setupFiles: ['<rootDir>/testing/phone-setup.js'],
  transform: {
    'node_modules/(react-native-(reanimated|gesture-handler|svg|screens)|expo-router|@shopify|@testing-library)/.*\\.[jt]sx?$':
      ['<rootDir>/testing/library-transform.js', { platform }],
  },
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
    },
    // Android takes the rest, since its screens also handle a Back button.
    phone('android', ['**/*.test.tsx', '**/*.phone.test.ts']),
    phone('ios', platformSuites),
  ],
};
