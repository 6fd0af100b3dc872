import {Log} from '../core/log';
import {PtzControllers} from '../core/ptz/controllers';
import {intl} from '../helpers/text';
import {setUpPhone, signIn} from '../testing/native/phone';
import {seeControl, seeText, tap} from '../testing/native/screen';

const server = setUpPhone();

/** Makes each render that words a matching message throw, for the length of `work`. */
async function whileBroken(ids: RegExp, work: () => Promise<unknown>) {
  const {formatMessage} = intl;
  intl.formatMessage = (message, values) => {
    if (ids.test(message.id)) {
      throw new TypeError('Cannot open https://cdn.example/a?token=secret');
    }
    return formatMessage(message, values);
  };
  try {
    await work();
  } finally {
    Object.assign(intl, {formatMessage});
  }
}

test('a screen that throws releases PTZ, is logged, and can be left or tried again', async () => {
  // React reports each error that a boundary catches, and each render that it discards.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const logged = jest.spyOn(Log.prototype, 'add');
  const released = jest.spyOn(PtzControllers.prototype, 'releaseAll');
  const openBroken = (ids: RegExp) =>
    whileBroken(ids, async () => {
      await tap(/^Main aisle/);
      await seeText(/^Something went wrong on this screen/);
    });
  await signIn(server.url, 'employee');
  await seeControl('Next page');

  released.mockClear();
  await openBroken(/\.screenshot$/);
  expect(released).toHaveBeenCalled();
  expect(logged).toHaveBeenCalledWith(
    'SingleCamera',
    'TypeError: Cannot open …',
  );
  await tap('Back');
  await seeControl('Next page');

  // The top bar words Back, so this breaks the frame of the first fallback too.
  await openBroken(/^common\.back$/);
  await tap('Try again');
  await seeControl('Screenshot');
});
