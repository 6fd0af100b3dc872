import {project} from 'xcode';
import {inProject, iosApp} from './project';

type Reference = {value: string};

type Sections = {
  PBXBuildFile: {fileRef: string};
  PBXFileReference: {path: string; sourceTree: string};
  PBXResourcesBuildPhase: {files: Reference[]};
  PBXSourcesBuildPhase: {files: Reference[]};
  PBXShellScriptBuildPhase: {shellScript: string};
  XCBuildConfiguration: {buildSettings: Record<string, unknown>};
};

const unquote = (value: unknown) => String(value).replace(/^"|"$/g, '');

/** The parts of the Xcode project that the checks ask about. Paths are within ios/. */
export function readXcodeProject() {
  const {objects} = project(
    inProject(`${iosApp}.xcodeproj/project.pbxproj`),
  ).parseSync().hash.project;

  const section = <Name extends keyof Sections>(name: Name) =>
    new Map(
      Object.entries(objects[name] ?? {}).filter(
        ([id]) => !id.endsWith('_comment'),
      ) as [string, Sections[Name]][],
    );
  const files = section('PBXFileReference');
  const builtIn = (phase: 'PBXResourcesBuildPhase' | 'PBXSourcesBuildPhase') =>
    [...section(phase).values()]
      .flatMap(found => found.files)
      .map(({value}) => section('PBXBuildFile').get(value)?.fileRef ?? '')
      .map(id => unquote(files.get(id)?.path));

  const ids = new Set(Object.values(objects).flatMap(Object.keys));
  return {
    undefinedIds: (
      JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g) ?? []
    ).filter(id => !ids.has(id)),
    /** Leaves out what the SDK, the build and `pod install` provide. */
    ownFiles: [...files.values()]
      .filter(file => unquote(file.sourceTree) === '<group>')
      .map(file => unquote(file.path))
      .filter(file => !file.startsWith('Target Support Files/')),
    sources: builtIn('PBXSourcesBuildPhase'),
    resources: builtIn('PBXResourcesBuildPhase'),
    scripts: [...section('PBXShellScriptBuildPhase').values()].map(
      phase => phase.shellScript,
    ),
    /** A build setting's value in each configuration that sets it. */
    setting: (name: string) =>
      [...section('XCBuildConfiguration').values()]
        .filter(({buildSettings}) => name in buildSettings)
        .map(({buildSettings}) => unquote(buildSettings[name])),
  };
}
