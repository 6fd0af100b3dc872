import {version} from '../package.json';
import type {About} from './contracts';

export const about: About = {
  version: () => version,
  device: () => navigator.userAgent,
  async shareText(subject, text) {
    const link = document.createElement('a');
    link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
    link.download = `${subject}.txt`;
    link.click();
  },
};
