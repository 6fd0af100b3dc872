import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {assertKotlinImport, packageSources} from './kotlinImports';
import {withTempFolder} from './subprocess';
import {assertSwiftImports} from './swiftImports';

const sources = packageSources();

test.each([
  ['a misspelt class', 'com.facebook.react.ReactHosts'],
  ['a class in another package', 'com.facebook.react.defaults.ReactHost'],
  ['a missing member', 'com.facebook.react.defaults.DefaultReactHost.getHost'],
  [
    'an internal class',
    'com.facebook.react.modules.fresco.ReactOkHttpNetworkFetcher',
  ],
  ['a library that is not installed', 'com.google.firebase.FirebaseApp'],
])('the Kotlin check refuses %s', (_, name) => {
  expect(() => assertKotlinImport(name, sources)).toThrow(name);
});

test.each([
  ['the module ReactNavigation', 'import ReactNavigation', ''],
  ['the header RCTGone.h', 'import React', '#import <React/RCTGone.h>'],
  ['RNNDelegate', 'class AppDelegate: RNNDelegate {}', ''],
])('the Swift check refuses what is missing: %s', (message, swift, header) =>
  withTempFolder(async folder => {
    const files = [join(folder, 'App.swift'), join(folder, 'Bridging.h')];
    writeFileSync(files[0], swift);
    writeFileSync(files[1], header);
    expect(() => assertSwiftImports(...files)).toThrow(message);
  }),
);
