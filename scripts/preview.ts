import {existsSync} from 'node:fs';
import {join} from 'node:path';

export const ROOT = join(__dirname, '..');
export const PREVIEW_DIR = join(ROOT, 'preview', 'dist');

/** Builds the preview from a checkout's source. An installed package ships it built. */
export async function buildPreview(outDir = PREVIEW_DIR): Promise<void> {
  const configFile = join(ROOT, 'preview', 'vite.config.mts');
  if (existsSync(configFile)) {
    const {build} = await import('vite');
    await build({configFile, build: {outDir, emptyOutDir: true}});
  }
}
