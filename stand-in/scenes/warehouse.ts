import {forklift, pallet, walker} from './models';
import {
  box,
  noise,
  patch,
  paving,
  place,
  rod,
  shadow,
  times,
  walls,
  type World,
} from './shapes';

const YELLOW = 0xeec022;

/** Pallet racking along z. */
const rack = (bays: number, seed: number) =>
  times(bays + 1, bay => [
    ...[-0.55, 0.55].flatMap(x =>
      box([x, 0, bay * 2.8], [0.1, 5.2, 0.1], 0x24589c),
    ),
    ...times(bay < bays ? 3 : 0, level => [
      ...times(level ? 2 : 0, side =>
        box(
          [side * 1.1 - 0.55, level * 1.7 - 0.13, bay * 2.8 + 1.4],
          [0.07, 0.13, 2.7],
          0xe2661f,
        ),
      ),
      ...times(2, slot => {
        const load = seed + bay * 6 + level * 2 + slot;
        return noise(load + 0.3) < 0.15
          ? []
          : place(pallet(load, level * 1.7), 0, bay * 2.8 + 0.75 + slot * 1.3);
      }),
    ]),
  ]);

const dockDoor = (open: boolean) => [
  ...box([0, 0, 0], [3.7, 4, 0.2], 0x33373c),
  ...box([0, 0, -0.02], [3.2, 3.7, 0.2], open ? 0xe4f1fa : 0x6d7c8a),
  ...(open ? box([0, 0, -0.03], [3.2, 1.1, 0.2], 0xb5bbbf) : []),
  ...times(open ? 2 : 8, i =>
    box([0, 3.26 - i * 0.46, -0.06], [3.2, 0.42, 0.2], 0x4a7fb5),
  ),
  ...patch([0, 0.02, -1.2], 2.8, 2.2, 0x5c6065),
  ...times(8, i =>
    patch([(i - 3.5) * 0.4, 0.02, -2.5], 0.4, 0.3, i % 2 ? YELLOW : 0x26282b),
  ),
  ...[-2.1, 2.1].flatMap(x => [
    ...rod([x, 0, -0.6], [x, 1.1, -0.6], 0.1, YELLOW),
    ...patch([x, 0.02, -4], 0.1, 5, YELLOW),
  ]),
  ...box([2.2, 2.2, 0], [0.2, 0.2, 0.3], open ? 0x3fd06a : 0xe03a2c),
];

const STACKS = [
  [-5.6, 8],
  [-4.3, 8],
  [-5.6, 6.6],
  [5, 8.2],
  [5, 6.8],
  [6.3, 8.2],
  [9, 3],
  [9, 1.6],
  [7.7, 3],
] as const;

export const warehouse: World = {
  backdrop: 0x74777a,
  fixed: () => [
    ...paving(12, 12, 2, [0xaeb0b0, 0xa9abac, 0xb2b4b3]),
    ...walls(24, 24, 0, 1.2, 0x7f8891),
    ...walls(24, 24, 1.2, 9, 0xd8dadb),
    ...[-7.5, -2.5, 2.5, 7.5].flatMap(x =>
      box([x, 0, 11.8], [0.3, 9, 0.3], 0x56616d),
    ),
    ...[-5, 0, 5].flatMap(x => place(dockDoor(x === 0), x, 11.85)),
    ...place(rack(7, 1), -11.1, -10),
    ...place(rack(4, 60), -6.2, -10),
    ...place(rack(7, 120), 11.1, -10),
    ...patch([0, 0.015, 2.6], 12, 1.2, 0x5c9470),
    ...[2, 3.2].flatMap(z => patch([0, 0.022, z], 12, 0.08, 0xf0f0ea)),
    ...[-10.1, -7.2].flatMap(x => patch([x, 0.02, -3], 0.1, 14, YELLOW)),
    ...STACKS.flatMap(([x, z], i) => [
      ...place(pallet(i * 5), x, z),
      ...shadow(x, z, 1.9, 1.8),
    ]),
  ],
  moving: phase => [
    ...place(
      forklift(0.35 + 0.2 * Math.cos(phase)),
      -0.2,
      7 + 2.2 * Math.sin(phase),
    ),
    ...place(
      forklift(1 + 0.8 * Math.cos(phase)),
      -9,
      1.5 + 2.5 * Math.sin(phase),
      Math.PI,
    ),
    ...walker(0xf0741e, phase, [3, 6.5, 0.5, 2.5]),
    ...walker(0xd6ea2c, phase + 2, [-3, 4.6, 1.6, 0.5]),
    ...walker(0xd6ea2c, phase, [-7.6, -2.5, 0.2, 2.4]),
  ],
};
