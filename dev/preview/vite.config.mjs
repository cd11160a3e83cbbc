import path from 'node:path';
import react from '@vitejs/plugin-react';
import {createLogger, defineConfig} from 'vite';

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

/** Omits the proxy error that each reload causes by dropping the app's socket. */
function createQuietLogger() {
  const logger = createLogger('warn', {allowClearScreen: false});
  const logError = logger.error;
  logger.error = (message, options) => {
    if (!message.includes('ws proxy')) {
      logError(message, options);
    }
  };
  return logger;
}

export default defineConfig(() => {
  const workletsPlugin = createWorkletsPlugin(
    path.resolve('node_modules/.cache/worklets'),
  );
  return {
    root: 'dev/preview',
    customLogger: createQuietLogger(),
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
