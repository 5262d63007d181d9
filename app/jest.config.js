const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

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

const TESTS = readdirSync(join(__dirname, 'src'), { recursive: true })
  .filter((file) => /__tests__\/[^/]+\.test\.tsx?$/.test(file))
  .map((file) => join(__dirname, 'src', file));

// The second preset compiles everything again, so it runs only the files that tell the two apart.
const tellsPlatformsApart = (file) => readFileSync(file, 'utf8').includes('Platform.OS');

function project(platform, files) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = preset.transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: files,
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
module.exports = {
  projects: [project('ios', TESTS), project('android', TESTS.filter(tellsPlatformsApart))],
  testTimeout: 900_000,
};
