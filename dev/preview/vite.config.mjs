import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';
import { inlineRequirePlugin } from './inlineRequirePlugin.mjs';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

// React Native libraries ship their browser implementation as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' };

// React Native code has JSX in .js files, which Vite does not expect.
const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules|\.cache/ } },
    handler: (code, id) =>
      transformWithOxc(code, id, {
        lang: 'jsx',
        jsx: { runtime: 'automatic' },
      }),
  },
};

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../../.cache/vite'),
  plugins: [jsxInJsPlugin, inlineRequirePlugin],
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // The dependency scan misses this import, which jsxInJsPlugin adds.
    include: ['react/jsx-runtime'],
    rolldownOptions: { moduleTypes, resolve: { extensions: EXTENSIONS } },
  },
  build: {
    outDir: resolvePath('../../.cache/preview'),
    emptyOutDir: true,
    rolldownOptions: { moduleTypes },
  },
  server: { host: '127.0.0.1', fs: { allow: [resolvePath('../..')] } },
  preview: { host: '127.0.0.1' },
}));
