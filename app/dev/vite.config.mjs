import react from '@vitejs/plugin-react';
import { defineConfig, transformWithOxc } from 'vite';
import { dropOfflineRequests } from './server/dropOfflineRequests.mjs';
import { servePdfPrinter } from './server/servePdfPrinter.mjs';

const API_URL = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;
const PORT = Number(process.env.PREVIEW_PORT ?? 5173);
// Libraries ship their browser implementations as `.web.*` files. The app has none.
const EXTENSIONS = ['.web.mjs', '.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];

const compileJsxInJs = () => ({
  name: 'compile-jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } }),
  },
});

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [compileJsxInJs(), react(), dropOfflineRequests(), servePdfPrinter()],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
  optimizeDeps: {
    // With a cached result Vite skips its scan, finds a newly imported module during the first visit, and reloads the page.
    force: true,
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: { '.js': 'jsx' } },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
  worker: { format: 'es' },
  preview: { port: PORT },
  server: {
    port: PORT,
    strictPort: true,
    proxy: { '/api/': { target: API_URL, ws: true, rewrite: (path) => path.replace(/^\/api/, '') }, '/dev/': API_URL },
  },
}));
