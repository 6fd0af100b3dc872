import {setUpPhone, signIn} from '../../testing/native/phone';
import {openTab, seeControl} from '../../testing/native/screen';
import {skipTime} from '../../testing/native/timers';

const server = setUpPhone();

const setClock = (day: number, hour: number) =>
  skipTime(new Date(2027, 0, day, hour).getTime() - Date.now());

test('at midnight, today’s usage starts again on the open screen, and the month’s stays', async () => {
  setClock(14, 23);
  await signIn(server.url, 'employee');
  await seeControl(/, Live$/);
  await openTab('settings');
  await seeControl(/^Today, about/);

  setClock(15, 0);
  await seeControl('Today, 0 B');
  await seeControl(/^This month, about/);
});
