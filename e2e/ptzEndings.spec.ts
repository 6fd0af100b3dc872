import {openPtz, test, until} from './fixtures';
import {
  drag,
  ENDINGS,
  expectStopped,
  hold,
  keepAnswersBack,
  sent,
} from './steering';

/** Stretches a fine step's 300 ms to an hour, so that only the ending can stop it. */
const stretchSteps = page =>
  page.evaluate(() => {
    const {setTimeout} = window;
    window.setTimeout = (run, ms) => {
      if (ms === 300) {
        window.setTimeout = setTimeout;
      }
      return setTimeout(run, ms === 300 ? 3_600_000 : ms);
    };
  });

const GESTURES = {
  'a hold': hold,
  'a drag': drag,
  async 'a fine step'(phone, control) {
    await phone.tap('Fine steps');
    await stretchSteps(phone.page);
    await hold(phone, control);
    await until(() => sent(control).slice(0, 2)).toEqual(['left', 'left']);
  },
};

for (const [gesture, begin] of Object.entries(GESTURES)) {
  for (const [ending, end] of Object.entries(ENDINGS)) {
    test(`${gesture} is ended by ${ending}`, async ({
      phone,
      page,
      context,
      control,
    }) => {
      await openPtz(phone);
      const lose =
        /camera|right/.test(ending) && (await keepAnswersBack(phone));
      await begin(phone, control);
      await end({phone, page, context, lose});
      await expectStopped(phone, control);
    });
  }
}
