import {
  getBrand,
  getBuildNumber,
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import Share from 'react-native-share';
import type {About} from './contracts';

export const about: About = {
  version: () => `${getVersion()} (${getBuildNumber()})`,
  device: () =>
    `${getBrand()} ${getModel()}, ${getSystemName()} ${getSystemVersion()}`,
  async shareText(subject, message) {
    await Share.open({subject, message, failOnCancel: false});
  },
};
