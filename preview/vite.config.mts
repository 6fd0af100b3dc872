import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig, type Plugin} from 'vite';

const here = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];

/** Reanimated needs its Babel plugin over each file that has worklets. */
const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /\.(tsx?|js)$/,
      code: /useAnimated(Style|Reaction)\(|Gesture\.[A-Z]\w+\(\)|'worklet'/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? source, map: null};
    },
  },
});

/** Metro takes `require` of a picture, and picks its density. */
const pictures = (): Plugin => ({
  name: 'pictures',
  enforce: 'pre',
  transform: {
    filter: {id: /views\/roots\.ts$/},
    handler: source => ({
      code: source.replace(
        /require\('(.+?)\.png'\)/g,
        "new URL('$1@3x.png', import.meta.url).href",
      ),
      map: null,
    }),
  },
});

export default defineConfig({
  root: here('.'),
  base: './',
  logLevel: 'warn',
  plugins: [worklets(), pictures()],
  define: {
    global: 'globalThis',
    __DEV__: 'false',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: {
    extensions: [
      ...EXTENSIONS.map(extension => `.web${extension}`),
      ...EXTENSIONS,
    ],
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {
        find: /^react-native-navigation$/,
        replacement: here('navigation/substitute.ts'),
      },
    ],
  },
  oxc: {jsx: {runtime: 'automatic'}},
  build: {
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      checks: {moduleLevelDirective: false, bundlerTimings: false},
    },
  },
});
