import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  // One script: a tab that stays open across an upgrade never requests a chunk that is gone.
  build: { chunkSizeWarningLimit: 1200 },
});
