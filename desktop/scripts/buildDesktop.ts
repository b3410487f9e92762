import path from 'node:path';

export const DESKTOP_DIRECTORY = path.resolve(__dirname, '..');
export const BUILD_DIRECTORY = path.join(DESKTOP_DIRECTORY, 'build');
export const LINUX_HOST_PATH = path.join(BUILD_DIRECTORY, 'linux/jotbell.js');

/** Bundles the page into `build/popover/`. */
export async function buildPopover() {
  const { build } = await import('vite');
  await build({
    configFile: path.join(DESKTOP_DIRECTORY, 'popover/vite.config.mts'),
    logLevel: 'warn',
  });
}

/** Bundles the page, and the gjs host into `LINUX_HOST_PATH`. */
export async function buildLinuxApp() {
  await buildPopover();
  const { build } = await import('vite');
  await build({
    configFile: false,
    root: DESKTOP_DIRECTORY,
    logLevel: 'warn',
    build: {
      outDir: path.dirname(LINUX_HOST_PATH),
      lib: {
        entry: 'linux/main.ts',
        formats: ['es'],
        fileName: () => path.basename(LINUX_HOST_PATH),
      },
      // The SpiderMonkey of gjs 1.74.
      target: 'firefox102',
      minify: false,
      rolldownOptions: { external: [/^gi:\/\//, 'system'] },
    },
  });
}
