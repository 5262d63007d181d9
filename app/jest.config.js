const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@gluestack-ui',
  '@gorhom',
  '@notifee',
  '@shopify',
  'nativewind',
  'standard-navigation',
  'uqr',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = preset.transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/__tests__/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/testing/native-mocks.js'],
    transform: { '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/testing/empty.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      // The source, as Metro takes it: worklets in its CommonJS build capture all of react-native.
      '^@gorhom/bottom-sheet$': '<rootDir>/../node_modules/@gorhom/bottom-sheet/src',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

// The first screen test also compiles the whole app.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 900_000 };
