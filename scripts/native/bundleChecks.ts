import assert from 'node:assert/strict';
import {buildBundles} from './bundles';
import type {Checks} from './checks';

const notForPhones = [
  /^(preview|stand-in|e2e|bench|testing)\//,
  // Ours only: Reanimated imports some of its own .web files on every platform.
  /^(?!node_modules\/).*\.web\.[^/]+$/,
  /node_modules\/(hls\.js|react-native-web|@?fastify|oidc-provider)\//,
];

export const bundleChecks: Checks = {
  async 'release bundles compile to bytecode and hold phone code only'() {
    for (const {platform, bytecodeBytes, sources} of await buildBundles()) {
      console.log(
        `     ${platform}: ${bytecodeBytes.toLocaleString('en')} bytes of bytecode from ${sources.length} files`,
      );
      // Proves that the paths have the form that the patterns expect.
      assert.ok(sources.includes('index.js'), 'The source map lacks index.js');
      const strays = sources.filter(source =>
        notForPhones.some(pattern => pattern.test(source)),
      );
      assert.ok(
        strays.length === 0,
        `The ${platform} bundle contains:\n${strays.slice(0, 20).join('\n')}`,
      );
    }
  },
};
