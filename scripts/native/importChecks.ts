import assert from 'node:assert/strict';
import type {Checks} from './checks';
import {
  assertKotlinImport,
  kotlinImportsOf,
  packageSources,
} from './kotlinImports';
import {androidMain, filesUnder, iosApp} from './project';
import {assertSwiftImports} from './swiftImports';

function ourFiles(folder: string, extension: string): string[] {
  const files = filesUnder(folder).filter(file => file.endsWith(extension));
  assert.ok(files.length > 0, `${folder} holds no ${extension} file`);
  return files;
}

export const importChecks: Checks = {
  'each import in our Kotlin resolves in the installed packages'() {
    const sources = packageSources();
    for (const name of ourFiles(androidMain, '.kt').flatMap(kotlinImportsOf)) {
      assertKotlinImport(name, sources);
    }
  },

  'each import in our Swift resolves in the installed packages'() {
    for (const file of ourFiles(iosApp, '.swift')) {
      assertSwiftImports(file, `${iosApp}/Bridging-Header.h`);
    }
  },
};
