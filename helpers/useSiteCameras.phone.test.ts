import {SECOND} from '../core/clock';
import {sent} from '../testing/native/network';
import {setUpPhone, signIn} from '../testing/native/phone';
import {withProxy} from '../testing/native/proxy';
import {eventually, seeControl} from '../testing/native/screen';
import {endWaitsOf} from '../testing/native/timers';
import {intl} from './text';

const server = setUpPhone();

/** A poll is scheduled only once the one before it has been answered. */
async function poll(): Promise<void> {
  const polls = () => sent.filter(({url}) => url.endsWith('/cameras')).length;
  const before = polls();
  await eventually(() => {
    endWaitsOf(30 * SECOND);
    expect(polls()).toBeGreaterThan(before);
  });
}

test('a poll of an unchanged list is neither parsed nor rendered', async () => {
  let list = JSON.stringify([{id: 'c1', name: 'Gate', online: false}]);
  const answers = {
    '/me': reply => reply.end('{"id": "u2"}'),
    '/sites/s1/cameras': reply => reply.end(list),
  };
  await withProxy(server.url, answers, async url => {
    await signIn(url, 'employee');
    await seeControl(/^Gate, Offline/);
    await poll();

    // Every screen and tile words something when it renders.
    const worded = jest.spyOn(intl, 'formatMessage');
    const parsed = jest.spyOn(JSON, 'parse');
    // The hidden screens are first drawn a little later, whatever the polls do.
    await eventually(async () => {
      worded.mockClear();
      await poll();
      await poll();
      expect(worded).not.toHaveBeenCalled();
    });
    expect(parsed).not.toHaveBeenCalledWith(list);

    list = list.replace('Gate', 'Yard');
    await poll();
    await seeControl(/^Yard, Offline/);
    expect(worded).toHaveBeenCalled();
  });
});
