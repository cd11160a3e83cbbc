import path from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

import {createDeviceFilesPlugin} from './deviceFilesPlugin.mjs';
import {createWorkletsPlugin} from './workletsPlugin.mjs';

// The .web extensions select the libraries' own browser files. The app has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(() => {
  const workletsPlugin = createWorkletsPlugin(
    path.resolve('node_modules/.cache/worklets'),
  );
  return {
    root: 'dev/preview',
    clearScreen: false,
    plugins: [react(), workletsPlugin, createDeviceFilesPlugin()],
    define: {__DEV__: 'true', global: 'globalThis'},
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        plugins: [workletsPlugin],
      },
    },
    server: {
      strictPort: true,
      proxy: {
        '/api': {
          target: `http://127.0.0.1:${process.env.API_PORT}`,
          rewrite: url => url.replace(/^\/api/, ''),
          ws: true,
        },
      },
    },
  };
});
