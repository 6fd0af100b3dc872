import assert from 'node:assert/strict';
import path from 'node:path';
import {readCode} from './checks';
import {nativePackages} from './packages';
import {filesUnder} from './project';

const reactAndroid = 'node_modules/react-native/ReactAndroid';

const fromTheSdk = /^(android|java|kotlin)\./;
/** Maven libraries that React Native hands on to the app, by their names in its build file. */
const fromMaven = {
  'okhttp3.': 'okhttp3',
  'com.facebook.imagepipeline.backends.okhttp3.':
    'fresco.imagepipeline.okhttp3',
  'com.facebook.imagepipeline.': 'fresco',
};

export const kotlinImportsOf = (file: string): string[] =>
  [...readCode(file).matchAll(/^import (\S+)/gm)].map(([, name = '']) => name);

/** The Gradle plugin counts too, because it writes `PackageList` from a template. */
export const packageSources = (): string[] =>
  [
    `${reactAndroid}/src/main/java`,
    'node_modules/@react-native/gradle-plugin/react-native-gradle-plugin/src/main',
    ...nativePackages().map(({folder}) => `${folder}/android/src/main`),
  ]
    .flatMap(filesUnder)
    .filter(file => /\.(kt|java)$/.test(file));

/** Java hides what is not marked public, and Kotlin only what is marked hidden. */
function declaresPublicly(file: string, name: string): boolean {
  const declaration = new RegExp(
    `\\b(class|interface|object|enum|fun|val|static [\\w<>. ]+) ${name}\\b`,
  );
  return readCode(file)
    .split('\n')
    .filter(line => declaration.test(line))
    .some(line =>
      file.endsWith('.java')
        ? /^\s*public\b/.test(line)
        : !/^\s*(internal|private|protected)\b/.test(line),
    );
}

/** Throws unless the SDK, React Native's build or one of `sources` provides that import. */
export function assertKotlinImport(name: string, sources: string[]): void {
  if (fromTheSdk.test(name)) {
    return;
  }
  const [, library] =
    Object.entries(fromMaven).find(([prefix]) => name.startsWith(prefix)) ?? [];
  if (library) {
    return assert.ok(
      readCode(`${reactAndroid}/build.gradle.kts`).includes(
        `api(libs.${library})`,
      ),
      `React Native no longer hands on the library of ${name}`,
    );
  }
  const parts = name.split('.');
  const classAt = parts.findIndex(part => /^[A-Z]/.test(part));
  const inPackage = new RegExp(
    `^\\s*package ${parts.slice(0, classAt).join('\\.')};?$`,
    'm',
  );
  const names = parts.slice(classAt);
  assert.ok(
    sources.some(
      file =>
        path.basename(file).includes(names[0] ?? '') &&
        inPackage.test(readCode(file)) &&
        names.every(declared => declaresPublicly(file, declared)),
    ),
    `No installed package declares a public ${name}`,
  );
}
