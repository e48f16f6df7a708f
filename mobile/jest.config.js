const path = require('node:path');

const lucideIcons = path.join(path.dirname(require.resolve('lucide-react-native')), 'icons');

module.exports = {
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => {
    const { watchPlugins: _rootOnly, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    const babel = [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform },
        configFile: require.resolve('./babel.config.js'),
        plugins: [require.resolve('./test/dynamicImport.js')],
      },
    ];
    return {
      ...preset,
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      testEnvironment: '<rootDir>/test/environment.js',
      transform: { ...preset.transform, '\\.[jt]sx?$': babel, '\\.mjs$': babel },
      // Many dependencies ship only as ES modules, so all are compiled but the few that are large and need nothing.
      transformIgnorePatterns: [
        '/node_modules/(@babel|canvaskit-wasm|date-fns|react|react-test-renderer|zod)/',
        '/node_modules/react-native-reanimated/plugin/',
      ],
      moduleNameMapper: {
        ...preset.moduleNameMapper,
        '^lucide-react-native/icons/(.*)$': `${lucideIcons}/$1.js`,
        '^@/(.*)$': '<rootDir>/$1',
      },
      setupFiles: [
        ...preset.setupFiles,
        'react-native-gesture-handler/jestSetup',
        '@shopify/react-native-skia/jestSetup',
        '<rootDir>/test/setup.js',
      ],
    };
  }),
};
