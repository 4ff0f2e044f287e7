import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their browser code in files of their own.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const define = { global: 'globalThis', __DEV__: 'true' };

const worklets = (include: RegExp, exclude: RegExp[]) =>
  babel({ include, exclude, plugins: ['react-native-worklets/plugin'] });

export default defineConfig({
  root: import.meta.dirname,
  server: { host: '127.0.0.1' },
  define,
  plugins: [react(), worklets(/\/src\/.*\.tsx?$/, [/node_modules/])],
  resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      transform: { define },
      plugins: [worklets(/@gorhom\/bottom-sheet\/.*\.js$/, [])],
    },
  },
});
