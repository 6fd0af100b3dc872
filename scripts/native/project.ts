import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const projectRoot = path.resolve(__dirname, '../..');

export const projectName = 'BusinessCameraMonitoring';
export const displayName = 'Cameras';
/** Also the scheme of the SSO redirect. */
export const appId = 'com.businesscameramonitoring';

export const platforms = ['android', 'ios'] as const;
export type Platform = (typeof platforms)[number];

export const loopbackHosts = ['localhost', '127.0.0.1', '::1'];

export const androidMain = 'android/app/src/main';
export const iosApp = `ios/${projectName}`;
export const iconFont =
  'node_modules/@ant-design/icons-react-native/fonts/antoutline.ttf';

export const inProject = (...parts: string[]) =>
  path.resolve(projectRoot, ...parts);

export const readText = (file: string) => readFileSync(inProject(file), 'utf8');

/** The files in a folder and its subfolders, relative to the project. */
export function filesUnder(folder: string): string[] {
  if (!existsSync(inProject(folder))) {
    return [];
  }
  return readdirSync(inProject(folder), {withFileTypes: true})
    .filter(entry => !entry.name.startsWith('.'))
    .flatMap(entry => {
      const found = `${folder}/${entry.name}`;
      return entry.isDirectory() ? filesUnder(found) : [found];
    });
}
