import { transformAsync } from '@babel/core';
import type { Plugin, UserConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const WORKLETS_BABEL_PLUGIN = 'react-native-worklets/plugin';

/** Vite's dependency pre-bundling skips Babel, which these libraries need for their worklets. */
const prebundledWorkletsPlugin: Plugin = {
  name: 'prebundled-worklets',
  transform: {
    filter: {
      id: /react-native-(?:gesture-handler|reanimated|worklets)\/.*\.js$/,
      code: 'worklet',
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [WORKLETS_BABEL_PLUGIN],
      });
      return result?.code;
    },
  },
};

/** The Vite configuration that renders the app through react-native-web, from the page in `root`. */
export function createViteConfig(root: string): UserConfig {
  return {
    root,
    plugins: [rnw({ babel: { plugins: [WORKLETS_BABEL_PLUGIN] } })],
    optimizeDeps: { rolldownOptions: { plugins: [prebundledWorkletsPlugin] } },
  };
}
