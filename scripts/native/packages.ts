import {existsSync, readdirSync} from 'node:fs';
import {inProject, readText} from './project';

type Manifest = {
  devDependencies?: Record<string, string>;
  codegenConfig?: {name?: string};
};

const readManifest = (folder: string): Manifest =>
  JSON.parse(readText(`${folder}/package.json`));

const hasNativeCode = (folder: string) =>
  readdirSync(inProject(folder)).some(file => file.endsWith('.podspec')) ||
  ['android/build.gradle', 'android/build.gradle.kts'].some(file =>
    existsSync(inProject(folder, file)),
  );

/** The app's libraries that ship native code, judged by their files. */
export const nativePackages = () =>
  Object.keys(readManifest('.').devDependencies ?? {})
    .filter(name => name !== 'react-native')
    .map(name => ({name, folder: `node_modules/${name}`}))
    .filter(({folder}) => hasNativeCode(folder))
    .map(found => ({
      ...found,
      codegenName: readManifest(found.folder).codegenConfig?.name,
    }));
