import type Library from 'react-native-share';
import {device} from '../device';
import {read} from '../disk';

/** The user always dismisses the sheet. A content address is taken for a path. */
const share: Pick<typeof Library, 'open'> = {
  async open({url = '', urls = [url], failOnCancel = true}) {
    const paths = urls.map(each =>
      decodeURI(each).replace(/^\w+:\/\/[^/]*/, ''),
    );
    paths.forEach(read);
    device.shared.push(...paths);
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true, message: ''};
  },
};

export default share;
