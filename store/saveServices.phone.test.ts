import {MINUTE, SECOND} from '../core/clock';
import {setUpPhone} from '../testing/native/phone';
import {createApp} from './createApp';
import {selectAllMedia} from './media';
import {newMedia} from './mediaThunks';
import {signIn} from './sessionThunks';
import {selectUsageDays} from './usage';

const server = setUpPhone();

/** No screen is open, so the save is all that uses data. */
async function save(type: 'image' | 'video') {
  const {store, services} = createApp();
  await store.dispatch(
    signIn(server.url, {username: 'employee', password: 'demo'}),
  );
  const capturedAt = Date.now() - 10 * MINUTE;
  const [item] = newMedia(store.getState(), [{id: 'c1', name: 'Main aisle'}], {
    type,
    capturedAt,
    endsAt: capturedAt + 10 * SECOND,
  });
  await services.saver.save(item, {kind: 'current'});
  services.usage.flush();
  const days = Object.values(selectUsageDays(store.getState()));
  return {
    items: selectAllMedia(store.getState()),
    usedBytes: days.reduce((sum, bytes) => sum + bytes, 0),
  };
}

test.each(['image', 'video'])(
  'a saved %s adds its exact size to the data usage',
  async type => {
    const {items, usedBytes} = await save(type);
    expect(items).toMatchObject([{status: 'done', bytes: usedBytes}]);
  },
);
