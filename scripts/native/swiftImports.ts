import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {readCode} from './checks';
import {nativePackages} from './packages';
import {filesUnder, inProject} from './project';

const reactNative = 'node_modules/react-native';
const sdkModules = ['Foundation', 'UIKit'];

const namesIn = (file: string, pattern: RegExp): string[] => [
  ...new Set(
    [...readCode(file).matchAll(pattern)].map(([, name = '']) => name),
  ),
];

const packageFolders = (): string[] =>
  nativePackages().map(({folder}) => folder);

/** CocoaPods names a module by the first of these settings that its podspec has. */
const moduleOf = (podspec: string): string | undefined =>
  ['module_name', 'header_dir', 'name']
    .flatMap(key =>
      namesIn(
        podspec,
        new RegExp(`^\\s*s\\.${key}\\s*=\\s*['"]([\\w-]+)`, 'gm'),
      ),
    )[0]
    ?.replaceAll('-', '_');

const podModules = (): string[] =>
  [reactNative, ...packageFolders()].flatMap(folder =>
    readdirSync(inProject(folder))
      .filter(file => file.endsWith('.podspec'))
      .flatMap(file => moduleOf(`${folder}/${file}`) ?? []),
  );

const podHeaders = (): string[] =>
  [
    `${reactNative}/React`,
    `${reactNative}/Libraries`,
    ...packageFolders().map(folder => `${folder}/ios`),
  ]
    .flatMap(filesUnder)
    .filter(file => file.endsWith('.h'));

/**
 * Throws unless the installed pods provide each module and header that a Swift
 * file imports, and declare each of their names that it uses.
 */
export function assertSwiftImports(
  swift: string,
  bridgingHeader: string,
): void {
  const modules = [...sdkModules, ...podModules()];
  for (const name of namesIn(swift, /^import (\w+)/gm)) {
    assert.ok(modules.includes(name), `No installed pod is the module ${name}`);
  }
  const headers = podHeaders();
  for (const name of namesIn(bridgingHeader, /^#import .*?([\w+]+\.h)/gm)) {
    assert.ok(
      headers.some(header => path.basename(header) === name),
      `No installed pod has the header ${name}`,
    );
  }
  const declarations = headers.map(readCode).join('\n');
  for (const name of namesIn(swift, /\b((?:RCT|RN)[A-Z]\w+)/g)) {
    assert.ok(
      new RegExp(`@(interface|protocol) ${name}\\b(?!;)|\\b${name}\\(`).test(
        declarations,
      ),
      `No installed pod declares ${name}`,
    );
  }
}
