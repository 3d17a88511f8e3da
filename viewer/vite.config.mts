import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/viewer/',
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  // The server's Content-Security-Policy forbids data: URLs.
  build: { assetsInlineLimit: 0, modulePreload: { polyfill: false } },
});
