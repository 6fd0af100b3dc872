import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {inProject, platforms, projectRoot, type Platform} from './project';
import {run, runReactNative, withTempFolder} from './subprocess';

export type Bundle = {
  platform: Platform;
  bytecodeBytes: number;
  /** Every file in the bundle, relative to the project, with forward slashes. */
  sources: string[];
};

function hermesCompiler() {
  const builds: Partial<Record<NodeJS.Platform, string>> = {
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  };
  return inProject(
    'node_modules/hermes-compiler/hermesc',
    builds[process.platform] ?? 'linux64-bin/hermesc',
  );
}

/** As in React Native's release builds: only Gradle moves debug data to a map. */
const hermesFlags = {android: ['-O', '-output-source-map'], ios: ['-O']};

async function build(platform: Platform, folder: string): Promise<Bundle> {
  const script = path.join(folder, `${platform}.js`);
  const map = `${script}.map`;
  const bytecode = path.join(folder, `${platform}.hbc`);

  await runReactNative(
    [
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${script}`,
      `--sourcemap-output=${map}`,
      `--assets-dest=${path.join(folder, platform)}`,
    ],
    folder,
  );
  await run(
    hermesCompiler(),
    ['-w', '-emit-binary', ...hermesFlags[platform], '-out', bytecode, script],
    folder,
  );

  const {sources}: {sources: string[]} = JSON.parse(
    await readFile(map, 'utf8'),
  );
  return {
    platform,
    bytecodeBytes: (await stat(bytecode)).size,
    sources: sources.map(source =>
      path.relative(projectRoot, inProject(source)).replaceAll(path.sep, '/'),
    ),
  };
}

/** Builds both release bundles from a cold cache and compiles them to bytecode. */
export const buildBundles = () =>
  Promise.all(
    platforms.map(platform =>
      withTempFolder(folder => build(platform, folder)),
    ),
  );

/** Builds both release bundles and returns their bytecode sizes in bytes. */
export async function measureBytecode() {
  const bundles = await buildBundles();
  return Object.fromEntries(
    bundles.map(({platform, bytecodeBytes}) => [platform, bytecodeBytes]),
  ) as Record<Platform, number>;
}
