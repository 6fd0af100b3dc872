import {fork} from 'node:child_process';
import path from 'node:path';
import type {Control} from './control';
import type {StandInOptions} from './server';

export type Order = {id: number; method: keyof Control; args: unknown[]};
export type Answer = {id: number; result?: unknown; error?: string};

export type RemoteControl = {
  [Name in keyof Control]: (
    ...args: Parameters<Control[Name]>
  ) => Promise<ReturnType<Control[Name]>>;
};

export interface SpawnedStandIn {
  url: string;
  control: RemoteControl;
  close(): Promise<void>;
}

/** Runs the stand-in in a child process, out of reach of Jest's loader and fake timers. */
export async function spawnStandIn(
  options: StandInOptions = {},
): Promise<SpawnedStandIn> {
  const child = fork(
    path.join(__dirname, 'child.ts'),
    [JSON.stringify(options)],
    {
      execArgv: ['--import', 'tsx'],
      serialization: 'advanced',
    },
  );
  const waiting = new Map<number, (answer: Answer) => void>();
  let lastId = 0;

  const answerTo = (id: number) =>
    new Promise<unknown>((resolve, reject) =>
      waiting.set(id, ({result, error}) => {
        waiting.delete(id);
        if (error === undefined) {
          // Rebuilt here, since Jest tells objects of another realm from its own.
          resolve(
            result === undefined ? result : JSON.parse(JSON.stringify(result)),
          );
        } else {
          reject(new Error(error));
        }
      }),
    );
  const fail = (id: number) =>
    waiting.get(id)?.({id, error: 'The stand-in has ended'});
  child.on('message', (answer: Answer) => waiting.get(answer.id)?.(answer));
  const ended = new Promise(resolve => child.on('exit', resolve)).then(() =>
    [...waiting.keys()].forEach(fail),
  );

  async function close() {
    if (child.connected) {
      child.disconnect();
    }
    await ended;
  }

  const order =
    (method: string | symbol) =>
    (...args: unknown[]) => {
      const id = ++lastId;
      const answer = answerTo(id);
      child.send({id, method, args}, error => error && fail(id));
      return answer;
    };
  const control = new Proxy({} as RemoteControl, {
    get: (_target, method) => (method === 'then' ? undefined : order(method)),
  });

  try {
    return {url: (await answerTo(0)) as string, control, close};
  } catch (error) {
    await close();
    throw error;
  }
}
