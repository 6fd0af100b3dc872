import {readFileSync} from 'node:fs';
import path from 'node:path';

export const projectRoot = path.resolve(__dirname, '../..');

export const projectName = 'BusinessCameraMonitoring';
export const displayName = 'Cameras';
/** Also the scheme of the SSO redirect. */
export const appId = 'com.businesscameramonitoring';

export const androidMain = 'android/app/src/main';
export const iosApp = `ios/${projectName}`;
export const iconFont =
  'node_modules/@ant-design/icons-react-native/fonts/antoutline.ttf';

export const inProject = (...parts: string[]) =>
  path.resolve(projectRoot, ...parts);

export const readText = (file: string) => readFileSync(inProject(file), 'utf8');
