import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

const require = createRequire(import.meta.url);

// Libraries ship their browser builds as .web.js files, and some ship JSX in .js files.
const extensions = ['.web.js', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' };

const babelPlugin = {
  name: 'app-babel',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: [/node_modules/, /^\0/] } },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        plugins: [
          ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
          'react-native-worklets/plugin',
        ],
      }),
  },
};

// tesseract.js loads every model from one directory, but npm installs one package per model.
const tesseractDataPlugin = {
  name: 'tesseract-data',
  configureServer(server) {
    server.middlewares.use('/tessdata', (request, response, next) => {
      const model = request.url.match(/^\/([a-z]{3})\.traineddata\.gz$/)?.[1];
      if (!model) {
        next();
        return;
      }
      const path = require.resolve(
        `@tesseract.js-data/${model}/4.0.0_best_int/${model}.traineddata.gz`,
      );
      createReadStream(path).pipe(response);
    });
  },
};

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  server: { host: '127.0.0.1', port: 5173 },
  plugins: [babelPlugin, tesseractDataPlugin],
  // React Native libraries read both globals at import.
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    // Babel adds this import after the dependency scan, which finds all the others.
    include: ['react/jsx-runtime'],
    rolldownOptions: { moduleTypes, resolve: { extensions } },
  },
});
