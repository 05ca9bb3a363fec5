import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const SERVER_ADDRESS = process.env.BIND_ADDRESS ?? '127.0.0.1:3000';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx'];
// Libraries select their browser implementation by file extension.
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map((extension) => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

/** Reanimated's hooks read their dependencies from the closure that this Babel plugin records. */
function createWorkletsPlugin(filePattern: RegExp): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: filePattern, exclude: /node_modules\/(\.vite|react-native-reanimated)\// },
        code: /from ['"]react-native-reanimated['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          plugins: [
            ['react-native-worklets/plugin', { disableSourceMaps: true, omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

export default defineConfig({
  plugins: [react(), createWorkletsPlugin(/\.(js|tsx?)$/)],
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      // The dependency scan also passes the app's TypeScript through these plugins, uncompiled.
      plugins: [createWorkletsPlugin(/\.js$/)],
    },
  },
  // `vite preview` inherits host, strictPort and proxy.
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {
      '/api/': {
        target: `http://${SERVER_ADDRESS}`,
        ws: true,
        rewrite: (path) => path.replace(/^\/api/, ''),
      },
    },
  },
  // Only the end-to-end tests use the build, so build time matters and output size does not.
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    target: 'esnext',
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
});
