/** Solids made of flat faces. Metres; x runs right, y up and z away. */

export type Point = readonly [x: number, y: number, z: number];

export interface Face {
  corners: Point[];
  normal: Point;
  /** 0xRRGGBB, or SHADOW to darken what lies behind. */
  colour: number;
}

export const SHADOW = -1;

export const minus = (a: Point, b: Point): Point => [
  a[0] - b[0],
  a[1] - b[1],
  a[2] - b[2],
];
export const dot = (a: Point, b: Point) =>
  a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const cross = (a: Point, b: Point): Point => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
const along = (from: Point, by: Point, times: number): Point => [
  from[0] + by[0] * times,
  from[1] + by[1] * times,
  from[2] + by[2] * times,
];
const unit = (a: Point) => along([0, 0, 0], a, 1 / Math.sqrt(dot(a, a)));

export const times = <T>(count: number, make: (index: number) => T[]) =>
  Array.from({length: count}, (_, index) => make(index)).flat();

/** A repeatable number from 0 up to 1. */
export const noise = (seed: number) =>
  Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;

export const pick = (colours: number[], seed: number) =>
  colours[Math.floor(noise(seed) * colours.length)]!;

/** Joins two outlines with as many corners into a convex solid. */
export function solid(from: Point[], to: Point[], colour: number): Face[] {
  const all = [...from, ...to];
  const centre = all.reduce(
    (sum, p) => along(sum, p, 1 / all.length),
    [0, 0, 0],
  );
  const sides = from.map((corner, i) => {
    const next = (i + 1) % from.length;
    return [corner, from[next]!, to[next]!, to[i]!];
  });
  return [from, to, ...sides].map(corners => {
    const [a, b, c] = corners as [Point, Point, Point];
    const normal = cross(minus(b, a), minus(c, a));
    const outward = dot(normal, minus(a, centre)) < 0 ? -1 : 1;
    return {corners, colour, normal: unit(along([0, 0, 0], normal, outward))};
  });
}

export const outline = (
  [x, y, z]: Point,
  width: number,
  depth: number,
): Point[] => [
  [x - width / 2, y, z - depth / 2],
  [x + width / 2, y, z - depth / 2],
  [x + width / 2, y, z + depth / 2],
  [x - width / 2, y, z + depth / 2],
];

/** A box that stands on `base`. */
export const box = (
  base: Point,
  [width, height, depth]: Point,
  colour: number,
) =>
  solid(
    outline(base, width, depth),
    outline([base[0], base[1] + height, base[2]], width, depth),
    colour,
  );

/** Paint on the ground. */
export const patch = (
  centre: Point,
  width: number,
  depth: number,
  colour: number,
): Face[] => [
  {corners: outline(centre, width, depth), normal: [0, 1, 0], colour},
];

function ring(centre: Point, axis: Point, radius: number) {
  const u = unit(cross(axis, [0.01, 0.02, 1]));
  const v = unit(cross(axis, u));
  return times(10, i => {
    const angle = (i * Math.PI) / 5;
    return [
      along(
        along(centre, u, radius * Math.cos(angle)),
        v,
        radius * Math.sin(angle),
      ),
    ];
  });
}

export function rod(
  from: Point,
  to: Point,
  radius: number,
  colour: number,
  endRadius = radius,
) {
  const axis = minus(to, from);
  return solid(ring(from, axis, radius), ring(to, axis, endRadius), colour);
}

export function ball([x, y, z]: Point, radius: number, colour: number) {
  const angle = (step: number) => 0.2 + (step * (Math.PI - 0.4)) / 5;
  const level = (step: number): Point => [
    x,
    y + radius * Math.cos(angle(step)),
    z,
  ];
  const girth = (step: number) => radius * Math.sin(angle(step));
  return times(5, i =>
    rod(level(i), level(i + 1), girth(i), colour, girth(i + 1)),
  );
}

export function shadow(
  x: number,
  z: number,
  width: number,
  depth: number,
): Face[] {
  return [1, 0.8].map(size => ({
    corners: ring([0, 0, 0], [0, 1, 0], size / 2).map(p => [
      x + p[0] * width,
      0.03,
      z + p[2] * depth,
    ]),
    normal: [0, 1, 0],
    colour: SHADOW,
  }));
}

/** Puts a model that faces +z at a spot, turned by `heading` radians. */
export function place(
  model: Face[],
  x: number,
  z: number,
  heading = 0,
): Face[] {
  const [sin, cos] = [Math.sin(heading), Math.cos(heading)];
  const turn = (p: Point): Point => [
    p[0] * cos + p[2] * sin,
    p[1],
    p[2] * cos - p[0] * sin,
  ];
  return model.map(face => ({
    colour: face.colour,
    normal: turn(face.normal),
    corners: face.corners.map(p => along(turn(p), [x, 0, z], 1)),
  }));
}

/** Square slabs, centred on the origin, in slightly different shades. */
export const paving = (
  across: number,
  deep: number,
  size: number,
  shades: number[],
  joint = 0.03,
) =>
  times(across * deep, i =>
    patch(
      [
        ((i % across) - (across - 1) / 2) * size,
        0,
        (Math.floor(i / across) - (deep - 1) / 2) * size,
      ],
      size - joint,
      size - joint,
      pick(shades, i),
    ),
  );

/** Four walls round the origin, from one height to another. */
export const walls = (
  width: number,
  depth: number,
  from: number,
  to: number,
  colour: number,
) =>
  [-0.5, 0.5].flatMap(side => [
    ...box([side * width, from, 0], [0.2, to - from, depth], colour),
    ...box([0, from, side * depth], [width, to - from, 0.2], colour),
  ]);

export interface World {
  /** Shows wherever nothing is drawn. */
  backdrop: number;
  fixed(): Face[];
  /** `phase` goes from 0 to 2π in one loop. */
  moving(phase: number): Face[];
}
