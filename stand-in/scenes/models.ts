import {
  ball,
  box,
  noise,
  outline,
  pick,
  place,
  rod,
  shadow,
  solid,
  times,
} from './shapes';

const SKIN = [0xe3b48f, 0xc68b62, 0x8a5a3c, 0xf0c8a8];
const HAIR = [0x2b211b, 0x4b3422, 0x8a6a3a, 0x1b1b1e];
const TROUSERS = [0x2c3a55, 0x33363c, 0x4d5a6b, 0x5b5044];
const CARTONS = [0xc39a64, 0xb88c55, 0xd0ab78, 0xc9a06a, 0xe4e6e8];
const GLASS = 0x2d3f4f;
const BLACK = 0x232528;

export function person(top: number, stride = 0) {
  const skin = pick(SKIN, top);
  return [
    ...[-1, 1].flatMap(side => {
      const swing = side * stride;
      return [
        ...rod(
          [side * 0.09, 0.92, 0],
          [side * 0.1, 0.08, swing],
          0.1,
          pick(TROUSERS, top + 1),
          0.06,
        ),
        ...box([side * 0.1, 0.01, swing + 0.05], [0.11, 0.08, 0.25], BLACK),
        ...rod(
          [side * 0.21, 1.42, 0],
          [side * 0.27, 0.95, -swing * 0.7],
          0.062,
          top,
          0.045,
        ),
        ...ball([side * 0.27, 0.9, -swing * 0.78], 0.05, skin),
      ];
    }),
    ...rod([0, 0.86, 0], [0, 1.4, 0], 0.17, top, 0.2),
    ...rod([0, 1.4, 0], [0, 1.5, 0], 0.2, top, 0.07),
    ...ball([0, 1.61, 0.015], 0.112, skin),
    ...ball([0, 1.65, -0.02], 0.115, pick(HAIR, top + 2)),
    ...shadow(0, 0, 0.8, 0.7),
  ];
}

/** Someone who walks once round an oval in a loop. */
export function walker(
  top: number,
  phase: number,
  [x, z, across, deep]: [number, number, number, number],
) {
  const [dx, dz] = [across * Math.cos(phase), -deep * Math.sin(phase)];
  const stride =
    Math.min(0.32, 0.06 + Math.hypot(dx, dz) / 9) * Math.sin(phase * 10);
  return place(
    person(top, stride),
    x + across * Math.sin(phase),
    z + deep * Math.cos(phase),
    Math.atan2(dx, dz),
  );
}

export function pallet(seed: number, y = 0) {
  const layers = 2 + Math.floor(noise(seed) * 2);
  return [
    ...times(3, i => box([(i - 1) * 0.5, y, 0], [0.12, 0.1, 1.1], 0x8f6f45)),
    ...box([0, y + 0.1, 0], [1.15, 0.04, 1.1], 0xb08d5b),
    ...times(layers * 4, i =>
      box(
        [
          i % 2 ? 0.28 : -0.28,
          y + 0.14 + Math.floor(i / 4) * 0.39,
          i % 4 < 2 ? 0.27 : -0.27,
        ],
        [0.52, 0.37, 0.5],
        pick(CARTONS, seed + Math.floor(i / 6)),
      ),
    ),
  ];
}

const axle = (z: number, track: number, radius: number) => [
  ...rod([-track / 2, radius, z], [track / 2, radius, z], radius, BLACK),
  ...rod(
    [-track / 2 - 0.01, radius, z],
    [track / 2 + 0.01, radius, z],
    radius / 2,
    0xb9bdc2,
  ),
];

export const forklift = (lift: number) => [
  ...box([0, 0.2, -0.1], [1.1, 0.65, 1.9], 0xf0a818),
  ...box([0, 0.3, -0.9], [1.14, 0.85, 0.5], 0x3a3d42),
  ...axle(0.55, 1.25, 0.32),
  ...axle(-0.7, 1.22, 0.27),
  ...rod([0, 0.85, -0.2], [0, 1.45, -0.15], 0.21, 0xd6ea2c),
  ...ball([0, 1.62, -0.13], 0.13, 0xf4f4f0),
  ...box([0, 2.05, -0.05], [1.08, 0.06, 1.25], 0xf0a818),
  ...[-1, 1].flatMap(side => [
    ...box([side * 0.5, 0.85, -0.62], [0.06, 1.2, 0.06], BLACK),
    ...box([side * 0.5, 0.85, 0.52], [0.06, 1.2, 0.06], BLACK),
    ...box([side * 0.3, 0.1, 0.95], [0.1, 2.4, 0.12], BLACK),
  ]),
  ...place(pallet(3, lift), 0, 1.6),
  ...shadow(0, 0.4, 1.9, 4),
];

export const car = (paint: number) => [
  ...solid(
    outline([0, 0.25, 0], 1.78, 4.3),
    outline([0, 0.88, 0], 1.7, 4.1),
    paint,
  ),
  ...solid(
    outline([0, 0.88, -0.35], 1.62, 2.9),
    outline([0, 1.4, -0.5], 1.36, 1.7),
    GLASS,
  ),
  ...box([0, 1.4, -0.5], [1.38, 0.04, 1.75], paint),
  ...[-0.6, 0.6].flatMap(x => [
    ...box([x, 0.62, 2.08], [0.38, 0.14, 0.1], 0xfffbe6),
    ...box([x, 0.62, -2.08], [0.38, 0.14, 0.1], 0xc4231c),
  ]),
  ...axle(1.35, 1.82, 0.33),
  ...axle(-1.3, 1.82, 0.33),
  ...shadow(0.2, 0, 2.8, 5.4),
];

export const lorry = (paint: number) => [
  ...box([0, 1, -1.1], [2.4, 2.5, 6], 0xf1f2f3),
  ...box([0, 1.5, -1.1], [2.43, 0.5, 5.9], paint),
  ...box([0, 0.5, 0], [1.9, 0.5, 7.4], BLACK),
  ...box([0, 0.45, 2.95], [2.25, 1.2, 1.8], paint),
  ...solid(
    outline([0, 1.65, 2.95], 2.22, 1.78),
    outline([0, 2.45, 2.8], 2.1, 1.45),
    GLASS,
  ),
  ...box([0, 2.45, 2.8], [2.14, 0.14, 1.5], paint),
  ...box([0, 0.7, 3.85], [1.3, 0.55, 0.04], BLACK),
  ...axle(2.8, 2.35, 0.48),
  ...axle(-2.4, 2.35, 0.48),
  ...shadow(0.4, -0.2, 4, 10),
];

export const tree = (seed: number) => [
  ...rod([0, 0, 0], [0, 2.4, 0], 0.18, 0x5d4733, 0.12),
  ...times(5, i =>
    ball(
      [
        noise(seed + i) * 2 - 1,
        2.8 + noise(seed * 3 + i) * 1.6,
        noise(seed * 7 + i) * 2 - 1,
      ],
      1.25,
      pick([0x4c7a3c, 0x5d8c45, 0x416c38], seed + i),
    ),
  ),
  ...shadow(0.6, 0, 4.4, 4),
];
