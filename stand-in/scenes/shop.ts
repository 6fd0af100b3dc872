import {person, walker} from './models';
import {
  ball,
  box,
  noise,
  patch,
  paving,
  pick,
  place,
  rod,
  shadow,
  SHADOW,
  times,
  walls,
  type World,
} from './shapes';

const GOODS = [
  0xc8402f, 0xe7b62f, 0x2f6db3, 0x3f9152, 0xefe9dc, 0xe07b2a, 0x7a4a8c,
  0x8c5a34, 0x58aebf, 0xefe9dc,
];
const GREEN = 0x2c7552;

/** One side of a run of shelves along z, with the goods towards +x. */
const shelves = (length: number, seed: number) => [
  ...box([0.02, 0, 0], [0.04, 1.95, length], 0x8d9094),
  ...patch([0.3, 0.03, 0], 0.7, length + 0.3, SHADOW),
  ...times(length / 2 + 1, i =>
    box([0.25, 0, i * 2 - length / 2], [0.5, 1.95, 0.05], 0xdfe1e3),
  ),
  ...box([0.2, 1.93, 0], [0.4, 0.04, length], 0xd5d7d9),
  ...times(4, level => {
    const y = 0.14 + level * 0.45;
    return [
      ...box([0.26, y, 0], [0.52, 0.05, length], 0xf3f3f1),
      ...times(length * 4, i => {
        const kind = seed + level * 31 + Math.floor((i + level) / 3);
        const size = [0.32, 0.2 + noise(kind + 0.5) * 0.15, 0.19] as const;
        return box(
          [0.28, y + 0.05, (i + 0.5) / 4 - length / 2],
          size,
          pick(GOODS, kind),
        );
      }),
    ];
  }),
];

const checkout = [
  ...patch([0, 0.03, 0], 1.15, 3.3, SHADOW),
  ...box([0, 0, 0], [0.85, 0.82, 3], GREEN),
  ...box([0, 0.82, 0], [0.95, 0.06, 3.1], 0xd4d7da),
  ...box([0, 0.88, 0.65], [0.6, 0.01, 1.7], 0x26282b),
  ...box([0.25, 0.88, -0.5], [0.38, 0.12, 0.4], 0x33363a),
  ...box([0.25, 1.1, -0.5], [0.4, 0.3, 0.05], 0x1f2226),
  ...box([0.25, 1.13, -0.5], [0.34, 0.24, 0.06], 0x8fd0f0),
  ...box([0.25, 1, -0.5], [0.05, 0.1, 0.04], 0x1f2226),
  ...box([-0.1, 0.88, -1.15], [0.3, 0.36, 0.22], 0xc39a64),
  ...rod([0.42, 0.88, 1.45], [0.42, 2.1, 1.45], 0.02, 0x9a9da1),
  ...box([0.42, 2.1, 1.45], [0.22, 0.22, 0.22], 0xf3c93c),
  ...place(person(GREEN), 0.85, -0.1, -Math.PI / 2),
];

const fruitStand = (seed: number) => [
  ...shadow(0, 0, 2.5, 1.9),
  ...box([0, 0, 0], [1.7, 0.7, 1.1], 0xa97c4a),
  ...times(6, i => {
    const [x, z] = [((i % 3) - 1) * 0.56, i < 3 ? -0.27 : 0.27];
    const colour = pick([0xd23b2b, 0xf0941f, 0x7fb238, 0xf0d040], seed + i);
    return [
      ...box([x, 0.7, z], [0.52, 0.1, 0.5], 0x6b4c2b),
      ...times(4, n =>
        ball(
          [x + (n % 2 ? 0.12 : -0.12), 0.83, z + (n < 2 ? 0.12 : -0.12)],
          0.12,
          colour,
        ),
      ),
    ];
  }),
];

const shopFront = [
  ...times(8, i => [
    ...box([i * 2 - 7, 0.25, -13.85], [1.88, 2.3, 0.06], 0xc4e2f2),
    ...box([i * 2 - 7, 0.25, -13.84], [1.88, 0.7, 0.06], 0xa9bcc2),
  ]),
  ...box([0, 0, -13.9], [16.2, 2.65, 0.1], 0x3a3f45),
  ...patch([4, 0.02, -12.8], 3.6, 1.8, 0x44484d),
  ...[2, 6].flatMap(x => [
    ...box([x, 0, -12.6], [0.08, 1.5, 0.45], 0xe9ebed),
    ...rod(
      [x * 1.7 - 2.8, 0, -13.1],
      [x * 1.7 - 2.8, 0.5, -13.1],
      0.2,
      0x9a5b3a,
      0.28,
    ),
    ...ball([x * 1.7 - 2.8, 0.9, -13.1], 0.45, 0x4c7a3c),
  ]),
];

export const shop: World = {
  backdrop: 0x9d9a93,
  fixed: () => [
    ...paving(20, 28, 1, [0xdedad0, 0xd9d5cb, 0xe2ded5]),
    ...walls(20, 28, 0, 2.8, 0xece8df),
    ...walls(20, 28, 2.8, 3.4, GREEN),
    ...walls(20, 28, 3.4, 7, 0xece8df),
    ...[-6, -2, 2, 6].flatMap(x => [
      ...place(shelves(10, x * 100), x, 6),
      ...place(shelves(10, x * 100 + 900), x, 6, Math.PI),
      ...box([x, 1.95, 1], [1.05, 0.3, 0.08], GREEN),
    ]),
    ...place(shelves(18, 7), 0, 13.85, Math.PI / 2),
    ...place(shelves(22, 50), -9.85, 1),
    ...place(shelves(22, 90), 9.85, 1, Math.PI),
    ...[-7, -4, -1].flatMap(x => place(checkout, x, -7)),
    ...place(fruitStand(1), 3.2, -8.5),
    ...place(fruitStand(9), 6.8, -9),
    ...place(fruitStand(20), 5, -1.5),
    ...place(fruitStand(31), -4.5, -1.2),
    ...shopFront,
  ],
  moving: phase => [
    ...walker(0xb8392f, phase, [-0.3, 4.5, 0.5, 3]),
    ...walker(0x2f5f9e, phase + 2.5, [0.5, 10, 0.4, 2]),
    ...walker(0xe0a62e, phase + 1, [4, 4, 0.6, 3.2]),
    ...walker(0x6c4a86, phase + 4, [-4, 5, 0.6, 3]),
    ...walker(0x3b8a94, phase + 3, [5, -10, 0.6, 2.8]),
    ...walker(0xd9d9d4, phase, [0, -3.4, 3.4, 0.5]),
    ...walker(0xc96a2b, phase + 5, [-2.3, -7.5, 0.25, 2.4]),
    ...place(person(0x39507a), -4.95, -7.2, Math.PI / 2),
    ...[-7, -4, -1].flatMap(x =>
      times(4, i => {
        const travel = (phase / (2 * Math.PI) + i / 4) % 1;
        return box(
          [x - 0.12 + noise(i) * 0.2, 0.89, -5.65 - travel * 1.5],
          [0.18, 0.12 + noise(i + x) * 0.18, 0.16],
          pick(GOODS, i + x),
        );
      }),
    ),
  ],
};

const display = [
  ...shadow(0, 0, 1.5, 1.5),
  ...box([0, 0, 0], [1.1, 0.5, 1.1], 0x1f2226),
  ...times(4, tier => {
    const side = 1 - tier * 0.2;
    const colour = tier % 2 ? 0xf3c93c : 0xd81b7a;
    return box([0, 0.5 + tier * 0.32, 0], [side, 0.32, side], colour);
  }),
];

export const shopWithDisplay: World = {
  ...shop,
  fixed: () => [...shop.fixed(), ...place(display, 0.9, 2.3)],
};
