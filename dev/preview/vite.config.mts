import {transformAsync} from '@babel/core';
import path from 'node:path';
import {defineConfig, normalizePath, type Plugin} from 'vite';

const projectDirectory = path.resolve(import.meta.dirname, '../..');
const sourceDirectory = normalizePath(path.join(projectDirectory, 'src/'));
/** Libraries ship their browser builds as `.web` files. `src/` has none. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Reanimated finds the dependencies of a worklet through this Babel plugin. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  async transform(code, filename) {
    if (!filename.startsWith(sourceDirectory) || !/worklet|reanimated|gesture-handler/.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      plugins: ['react-native-worklets/plugin'],
    });
    return {code: result?.code ?? code, map: result?.map};
  },
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: path.join(projectDirectory, 'build/vite-cache'),
  clearScreen: false,
  plugins: [workletsPlugin],
  define: {global: 'globalThis', __DEV__: String(mode === 'development')},
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  build: {
    outDir: path.join(projectDirectory, 'build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
  },
  server: {
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${process.env.PORT ?? 3000}`,
        rewrite: url => url.replace(/^\/api/, ''),
      },
    },
  },
}));
