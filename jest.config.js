const ES_MODULES =
  '(jest-)?react-native.*|@react-native.*|@?expo.*|@react-navigation|@gorhom|@shopify|standard-navigation|birpc|nanoid|p-map';

const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES})/)`, 'react-native-worklets/plugin', 'babel-preset'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      roots: ['<rootDir>/test/unit'],
      setupFiles: ['<rootDir>/test/fakes/asyncStorage.ts'],
    },
    {
      ...shared,
      displayName: 'screens',
      preset: 'jest-expo',
      roots: ['<rootDir>/test/screens'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: [
        '<rootDir>/test/fakes/asyncStorage.ts',
        '<rootDir>/test/fakes/nativeViews.ts',
        '<rootDir>/test/fakes/pickers.ts',
      ],
    },
  ],
};
