const ES_MODULES =
  '(jest-)?react-native.*|@react-native.*|@?expo.*|@react-navigation|@gorhom|@shopify|standard-navigation|@noble|birpc|nanoid|p-map';

const fakes = (...names) => names.map((name) => `<rootDir>/test/fakes/${name}.ts`);

function project(displayName, folder, settings) {
  return {
    displayName,
    roots: [`<rootDir>/test/${folder}`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '\\.(engine|html)$': '<rootDir>/test/fakes/assetId.js',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES})/)`, 'react-native-worklets/plugin', 'babel-preset'],
    ...settings,
  };
}

function onPhone(platform, ...moreFakes) {
  return {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: fakes('asyncStorage', 'nativeViews', 'pickers', ...moreFakes),
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('unit', 'unit', {
      // The sandbox makes every use of a global slow, which image arithmetic feels.
      sandboxInjectedGlobals: ['Math'],
      setupFiles: fakes('asyncStorage'),
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    }),
    project('screens', 'screens', onPhone('ios')),
    project('ios', 'phone', onPhone('ios', 'nativeModules')),
    project('android', 'phone', onPhone('android', 'nativeModules')),
  ],
};
