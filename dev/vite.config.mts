import { createViteConfig } from '../desktop/web/createViteConfig.mts';

export default {
  ...createViteConfig(import.meta.dirname),
  build: { outDir: '../build/preview', emptyOutDir: true },
};
