const UNTRANSPILED = '(jest-)?react-native|@react-native|expo|@expo|standard-navigation|nativewind|uuid'

// Jest has no import(), by which the app loads a language.
const plugins = ['@babel/plugin-transform-dynamic-import']

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform }, plugins }] },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED})`, '/node_modules/react-native-reanimated/plugin/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
})

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 }
