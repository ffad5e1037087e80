import react from '@vitejs/plugin-react';
import autoprefixer from 'autoprefixer';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';
import tailwindConfig from './tailwind.config.js';

export default defineConfig({
  base: '/panel/',
  plugins: [react()],
  css: { postcss: { plugins: [tailwind(tailwindConfig), autoprefixer()] } },
  // The content policy allows fonts only as files.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1500 },
});
