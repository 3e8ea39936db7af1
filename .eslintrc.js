// What each folder of src/ may import. Navigation and the files at the top of
// src/ put the app together, so they may import anything in it.
const MAY_IMPORT = {
  Themes: [],
  Control: ['Themes', 'Core'],
  Content: ['Control', 'Themes', 'Hooks', 'Controller', 'Redux', 'Core'],
  Hooks: ['Controller', 'Redux', 'API', 'Core'],
  Controller: ['Redux', 'API', 'Core'],
  Redux: [],
  API: [],
  Core: [],
};

const zones = [
  ...Object.entries(MAY_IMPORT).map(([layer, below]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...below].map(folder => `./${folder}`),
    message: `Of src/, ${layer} may import only ${[layer, ...below].join(', ')}.`,
  })),
  {
    target: ['./src/Control', './src/Themes'],
    from: './domain',
    except: ['./values/search.js'],
    message: 'Control and Themes know no business rule.',
  },
  { target: './src/Component', from: './src/Navigation' },
  { target: './domain', from: ['./src', './server'] },
  { target: './src', from: './server' },
  { target: './server', from: './src' },
  { target: ['./src', './server', './domain'], from: ['./test', './bench'] },
];

// Node and Chromium have these, so no test would notice their use.
const notInHermes = 'Hermes, the engine on phones, lacks this.';
const hermesGlobals = ['structuredClone', 'TextDecoder', 'crypto', 'Iterator'];
const hermesProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...hermesGlobals.map(property => ({ object: 'globalThis', property })),
];
const iteratorHelper = {
  selector:
    'MemberExpression[object.arguments.length=0]' +
    '[object.callee.property.name=/^(keys|values|entries)$/]' +
    '[property.name=/^(map|filter|flatMap|reduce|forEach|find|some|every|take|drop|toArray)$/]',
  message: `${notInHermes} Spread the iterator into an array first.`,
};

const colourLiteral = {
  selector:
    'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i]',
  message: 'Take colours from src/Themes.',
};

const hitSlop = {
  selector: 'JSXAttribute[name.name="hitSlop"]',
  message: 'Browsers ignore hitSlop. Make the target itself larger.',
};

const straySpace = {
  selector:
    ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > JSXExpressionContainer > Literal[value=" "]',
  message: 'On a phone, text outside <Text> is an error.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  reportUnusedDisableDirectives: true,
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/vendor/',
    '/dist/',
    '/coverage/',
    '/test-results/',
    '/data/',
    '/data-demo/',
  ],
  rules: {
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    'react-native/no-inline-styles': 'error',
    'no-undef': 'error',
    'no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
  },
  overrides: [
    {
      files: ['{src,domain}/**/*.js', 'App.js', 'index.js'],
      excludedFiles: '*.web.js',
      rules: {
        'no-restricted-globals': [
          'error',
          ...hermesGlobals.map(name => ({ name, message: notInHermes })),
        ],
        'no-restricted-properties': [
          'error',
          ...hermesProperties.map(ban => ({ ...ban, message: notInHermes })),
        ],
        'no-restricted-syntax': ['error', iteratorHelper],
      },
    },
    {
      files: ['src/**/*.js', 'App.js'],
      excludedFiles: 'src/Themes/**',
      rules: {
        'no-restricted-syntax': [
          'error',
          iteratorHelper,
          colourLiteral,
          hitSlop,
          straySpace,
        ],
      },
    },
    {
      files: ['src/{Controller,Redux,API}/**/*.js', 'domain/**/*.js'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: [
                  'react',
                  'react-*',
                  '@react-*',
                  'node:*',
                  '!@reduxjs/toolkit/query/react',
                ],
                message: 'This code runs both on phones and in plain Node.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['{server,domain}/**/*.js'],
      rules: {
        // An installed server has no devDependencies.
        'import/no-extraneous-dependencies': [
          'error',
          { devDependencies: false, packageDir: __dirname },
        ],
      },
    },
    {
      files: ['*.web.js', 'web/**/*.js', 'test/{journeys,support}/**/*.js'],
      env: { browser: true },
    },
    {
      files: ['{server,test,bench,scripts}/**/*.js', '*.mjs'],
      excludedFiles: 'test/screens/**',
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
      env: { node: true },
      rules: {
        'jest/no-disabled-tests': 'off',
        'react-hooks/rules-of-hooks': 'off',
      },
    },
    {
      files: ['test/screens/**/*.js'],
      env: { jest: true, node: true },
      rules: { '@react-native/no-deep-imports': 'off' },
    },
  ],
};
