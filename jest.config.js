const PURE_TESTS = [
  '<rootDir>/src/{data,db,domain,i18n,store,styles,utils}/**/*.test.js',
  '<rootDir>/{scripts,test/project}/**/*.test.js',
];
const DATE_TESTS = [
  '<rootDir>/src/{db,utils,domain/booklet,domain/cards,domain/schemas,domain/trips}/**/*.test.js',
];
const PLATFORM_TESTS = [
  '<rootDir>/src/{components,hooks,navigation,screens,services}/**/*.test.js',
  '<rootDir>/test/acceptance/**/*.test.js',
];

function createNodeProject(displayName, timeZone, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
    testEnvironmentOptions: { timeZone },
    // babel-preset-expo rewrites process.env.EXPO_PUBLIC_* to an import of this ES module.
    transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
  };
}

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: PLATFORM_TESTS,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpPlatform.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    createNodeProject('node', 'Asia/Tokyo', PURE_TESTS),
    createNodeProject('node-honolulu', 'Pacific/Honolulu', DATE_TESTS),
    createNodeProject('node-paris', 'Europe/Paris', DATE_TESTS),
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
