/** The process that `spawnStandIn` starts. */
import {startStandIn} from './server';
import type {Answer, Order} from './spawn';

const answer = (message: Answer) => process.send?.(message);
const starting = startStandIn(JSON.parse(process.argv[2] ?? '{}'));

starting.then(
  ({url}) => answer({id: 0, result: url}),
  (error: Error) => answer({id: 0, error: error.message}),
);

process.on('message', async ({id, method, args}: Order) => {
  try {
    const {control} = await starting;
    answer({id, result: Reflect.apply(control[method], control, args)});
  } catch (error) {
    answer({id, error: String(error)});
  }
});

process.on('disconnect', () =>
  starting.then(standIn => standIn.close()).finally(() => process.exit()),
);
