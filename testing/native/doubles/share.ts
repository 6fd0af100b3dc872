import type Library from 'react-native-share';
import {device} from '../device';
import {read} from '../disk';

/** The user always dismisses the sheet. A content address is taken for a path. */
const share: Pick<typeof Library, 'open'> = {
  async open({url = '', failOnCancel = true}) {
    const path = decodeURI(url).replace(/^\w+:\/\/[^/]*/, '');
    read(path);
    device.shared.push(path);
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true, message: ''};
  },
};

export default share;
