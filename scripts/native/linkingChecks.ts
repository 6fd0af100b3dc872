import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import path from 'node:path';
import type {Checks} from './checks';
import {nativePackages} from './packages';
import {appId, platforms, projectName, type Platform} from './project';
import {runReactNative, withTempFolder} from './subprocess';

type Autolinking = {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
  project: {
    android?: {applicationId: string};
    ios?: {xcodeProject?: {name: string}};
  };
};

export const linkingChecks: Checks = {
  async 'autolinking finds both projects and every native package'() {
    const {dependencies, project}: Autolinking = JSON.parse(
      await withTempFolder(folder => runReactNative(['config'], folder)),
    );
    assert.equal(project.android?.applicationId, appId);
    assert.equal(
      path.parse(project.ios?.xcodeProject?.name ?? '').name,
      projectName,
    );
    for (const {name} of nativePackages()) {
      for (const platform of platforms) {
        assert.ok(
          dependencies[name]?.platforms[platform],
          `${name} is not linked on ${platform}`,
        );
      }
    }
  },

  'codegen writes the interfaces of every package that has some': () =>
    withTempFolder(async folder => {
      const output = path.join(folder, 'generated');
      await runReactNative(
        ['codegen', '--platform=all', `--outputPath=${output}`],
        folder,
      );
      const written = (await readdir(output, {recursive: true})).map(file =>
        file.split(path.sep),
      );
      for (const {name, codegenName} of nativePackages()) {
        assert.ok(
          !codegenName || written.some(parts => parts.includes(codegenName)),
          `Codegen wrote nothing for ${name}`,
        );
      }
    }),
};
