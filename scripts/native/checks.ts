import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {inProject, readText} from './project';

/** Claims about the project, each with a function that throws if it is false. */
export type Checks = Record<string, () => void | Promise<void>>;

export function assertExists(...parts: string[]) {
  assert.ok(existsSync(inProject(...parts)), `${parts.join('/')} is missing`);
}

export function assertSameItems(actual: unknown[], expected: unknown[]) {
  assert.deepEqual([...actual].sort(), [...expected].sort());
}

const comments =
  /(?<!\S)\/\*[\s\S]*?\*\/|^\s*(\/\/|#(?!import|if|else|endif)).*$/gm;

export const readCode = (file: string): string =>
  readText(file).replace(comments, '');

/** Looks for patterns in a source file that has no parser here, comments aside. */
export function assertCode(
  file: string,
  {has = [], lacks = []}: {has?: RegExp[]; lacks?: RegExp[]},
) {
  const code = readCode(file);
  for (const pattern of has) {
    assert.ok(pattern.test(code), `${file} lacks ${pattern}`);
  }
  for (const pattern of lacks) {
    assert.ok(!pattern.test(code), `${file} must not contain ${pattern}`);
  }
}
