const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/client/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@core/(.*)$': '<rootDir>/core/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** Name prefixes of the packages that publish only ES modules or untranspiled source. */
const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@kingstinct',
  '@shopify/flash-list',
  'standard-navigation',
  '@mapbox',
  'pbf',
  'lineclip',
];

/** Importing a bundled map yields its path, so that tests read the real tiles. */
const mapTransform = { '\\.pmtiles$': '<rootDir>/test/setup/filePathTransformer.js' };

const baseProject = {
  moduleNameMapper,
  transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/.data/'],
};

function definePhoneProject(platform, options) {
  return {
    ...baseProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: {
      ...mapTransform,
      '\\.mp4$': require.resolve('jest-expo/src/preset/assetFileTransformer'),
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/phone.ts'],
    testPathIgnorePatterns: ['/node_modules/', '\\.server\\.test\\.ts$'],
    ...options,
  };
}

function defineNodeProject(displayName, testMatch) {
  const transform = { ...mapTransform, '\\.[jt]sx?$': 'babel-jest' };
  return { ...baseProject, displayName, testEnvironment: 'node', testMatch, transform };
}

module.exports = {
  // The first render of a suite includes transforming React Native, which is slow on a cold cache.
  testTimeout: 60_000,
  projects: [
    defineNodeProject('node', ['<rootDir>/{core,viewer,scripts}/**/*.test.ts']),
    defineNodeProject('server', ['<rootDir>/{client,test}/**/*.server.test.ts']),
    definePhoneProject('ios', { testMatch: ['<rootDir>/{client,dev,test}/**/*.test.{ts,tsx}'] }),
    definePhoneProject('android', { testMatch: ['<rootDir>/client/platform/**/*.test.{ts,tsx}'] }),
  ],
};
