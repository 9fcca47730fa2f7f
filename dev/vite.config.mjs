import { join } from 'node:path';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';
import { workletsPlugin } from './workletsPlugin.mjs';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Several React Native packages publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [workletsPlugin],
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
  css: { postcss: { plugins: [tailwind(join(import.meta.dirname, '../tailwind.config.js'))] } },
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: { plugins: [workletsPlugin], resolve: { extensions }, moduleTypes },
  },
  // Only the tests use this build, so it keeps readable names for their stack traces.
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
}));
