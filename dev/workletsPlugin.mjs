import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

// `npm ci` deletes this directory, so an upgrade of the Babel plugin starts with an empty cache.
const cacheDirectory = join(import.meta.dirname, '../node_modules/.cache/worklets');

async function compileWorklets(source, filename) {
  const { code, map } = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
    // A browser runs worklets on its only thread, so it needs none of their source text.
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return { code, map };
}

/** Runs the Babel plugin that Reanimated's hooks need, in src/ and in dependencies. */
export const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\.(tsx?|js)$/,
      code: /['"]worklet['"]|react-native-(reanimated|gesture-handler)/,
    },
    async handler(source, filename) {
      const digest = createHash('sha256').update(filename).update(source).digest('hex');
      const cachePath = join(cacheDirectory, digest);
      if (!existsSync(cachePath)) {
        const result = await compileWorklets(source, filename);
        // The rename keeps a concurrent build from reading a partial file.
        const temporaryPath = `${cachePath}.${process.pid}`;
        mkdirSync(cacheDirectory, { recursive: true });
        writeFileSync(temporaryPath, JSON.stringify(result));
        renameSync(temporaryPath, cachePath);
      }
      return JSON.parse(readFileSync(cachePath, 'utf8'));
    },
  },
};
