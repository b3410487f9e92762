import { mergeConfig } from 'vite';
import type { UserConfig } from 'vite';
import { createViteConfig } from '../web/createViteConfig.mts';

export default mergeConfig(createViteConfig(import.meta.dirname), {
  build: {
    outDir: '../build/popover',
    emptyOutDir: true,
    // The WebKit of macOS 14.
    target: 'safari17',
    // The page loads once, from the local disk, so the size of a chunk costs no download time.
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    // Babel takes most of the build, as expected: Reanimated's worklets need it.
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
} satisfies UserConfig);
