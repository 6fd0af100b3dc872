import {car, lorry, pallet, tree, walker} from './models';
import {
  box,
  noise,
  patch,
  paving,
  pick,
  place,
  rod,
  times,
  type World,
} from './shapes';

const PAINT = [0xe9eaec, 0x2b2f36, 0xa82a24, 0x2d5796, 0x9aa0a7, 0x51606b];
const LINE = 0xe8e8e2;

const depot = [
  ...box([-4, 0, 22], [36, 7, 10], 0xcfd4d8),
  ...box([-4, 6.2, 22], [36.3, 0.9, 10.3], 0x2c7552),
  ...box([-4, 0, 22], [36.1, 1, 10.1], 0x868c92),
  ...times(6, i => [
    ...box([i * 5.5 - 18, 0.9, 16.95], [3.7, 3.9, 0.3], 0x33373c),
    ...times(7, slat =>
      box([i * 5.5 - 18, 1.05 + slat * 0.5, 16.85], [3.1, 0.45, 0.2], 0x4a7fb5),
    ),
    ...patch([i * 5.5 - 15.25, 0.02, 12], 0.15, 10, 0xeec022),
  ]),
];

const carPark = times(11, i => {
  const x = i * 2.8 - 14;
  return [-9, -20].flatMap(z => [
    ...patch([x - 1.4, 0.02, z], 0.12, 5, LINE),
    ...(noise(i + z) < 0.3
      ? []
      : place(car(pick(PAINT, i * 3 + z)), x, z, i % 3 ? 0 : Math.PI)),
  ]);
});

export const yard: World = {
  backdrop: 0xbcd8ec,
  fixed: () => [
    ...patch([0, -0.1, 0], 400, 400, 0x7fa25c),
    ...paving(16, 12, 4, [0x74787d, 0x72767b, 0x767a7e], 0),
    ...depot,
    ...carPark,
    ...times(16, i => patch([i * 4 - 30, 0.02, 1], 2, 0.15, LINE)),
    ...times(7, i => patch([3, 0.025, i - 2], 2.6, 0.5, LINE)),
    ...place(lorry(0x2c7552), -7, 12.4, Math.PI),
    ...place(lorry(0xb5352b), 4, 12.4, Math.PI),
    ...place(lorry(0x2d5796), -18, 12.4, Math.PI),
    ...times(4, i =>
      place(pallet(i), 8.5 + (i % 2) * 1.4, 13 + Math.floor(i / 2) * 1.4),
    ),
    ...times(12, i => place(tree(i), i * 6 - 33, -27 - noise(i) * 2)),
    ...times(8, i => place(tree(i + 20), 17 + i * 4, 27 + noise(i) * 3)),
    ...times(9, i => place(tree(i + 40), -35 - noise(i) * 3, i * 6 - 22)),
    ...box([0, 0, -24.4], [64, 1.1, 0.9], 0x47703a),
    ...[-12, 10].flatMap(x => [
      ...rod([x, 0, -5], [x, 6, -5], 0.08, 0x4b5056),
      ...box([x, 6, -4.6], [0.3, 0.12, 1], 0x4b5056),
    ]),
  ],
  moving: phase => {
    const across = (lead: number) =>
      ((phase / (2 * Math.PI) + lead) % 1) * 90 - 45;
    return [
      ...place(lorry(0xe0a62e), across(0.3), 3.2, Math.PI / 2),
      ...place(car(0xa82a24), -across(0.8), -1, -Math.PI / 2),
      ...place(car(0xe9eaec), across(0.45), -14.5, Math.PI / 2),
      ...walker(0xf0741e, phase, [-1.5, 9.5, 1.2, 2.6]),
      ...walker(0x2f5f9e, phase, [2, -12.4, 3.2, 0.3]),
    ];
  },
};
