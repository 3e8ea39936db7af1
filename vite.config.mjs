import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import compileEagerly from './web/compileEagerly.mjs';
import iconSubset from './web/iconSubset.mjs';
import preloadChunk from './web/preloadChunk.mjs';

const here = path => fileURLToPath(new URL(path, import.meta.url));
const extensions = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

export default defineConfig(({ mode }) => ({
  root: here('web'),
  base: '/app/',
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  build: {
    outDir: here('dist'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1000,
    modulePreload: { polyfill: false },
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false },
      output: {
        // PDF.js asks for its decoder by name.
        assetFileNames: ({ names }) =>
          names[0]?.startsWith('openjpeg')
            ? 'assets/[hash]/[name][extname]'
            : 'assets/[name]-[hash][extname]',
        // Left alone, each shared module becomes a file, and a screen waits for fifty of them.
        codeSplitting: {
          groups: [
            { name: 'app', tags: ['$initial'], priority: 3 },
            // All that a rep's Home needs, and no more: it is what a cold start waits for.
            { name: 'home', test: /Home[\\/]HomeScreen/, priority: 2 },
            // RTK Query and its users, kept out of `shared`, which sign-in and the call form load.
            {
              name: 'server',
              test: /Hooks[\\/]use(Server|Directory)/,
              priority: 1,
            },
            { name: 'shared', minShareCount: 6 },
          ],
        },
      },
    },
  },
  plugins: [
    iconSubset({
      folders: [here('src'), here('domain')],
      cache: here('node_modules/.cache/icons'),
    }),
    compileEagerly({ except: /^pdf/ }),
    preloadChunk('home'),
    VitePWA({
      injectRegister: false,
      workbox: {
        globPatterns: ['**/*.{js,mjs,css,html,svg,png,woff2}'],
        navigateFallback: 'index.html',
        inlineWorkboxRuntime: true,
        clientsClaim: true,
      },
      manifest: {
        name: 'Pharma CRM',
        short_name: 'Pharma CRM',
        description: 'Daily call reports for field sales teams',
        theme_color: '#085CA7',
        background_color: '#F1F2F7',
        icons: [
          { src: 'icon.svg', sizes: 'any', type: 'image/svg+xml' },
          ...[192, 512].map(size => ({
            src: `icon-${size}.png`,
            sizes: `${size}x${size}`,
            type: 'image/png',
            purpose: 'any maskable',
          })),
        ],
      },
    }),
  ],
}));
