/* eslint-disable no-bitwise -- a pixel is a packed 0xRRGGBB number */
import {dot, minus, SHADOW, type Face, type Point} from './shapes';

export interface Size {
  width: number;
  height: number;
}

export interface Picture extends Size {
  pixels: Uint32Array;
}

export interface Canvas extends Picture {
  /** One over the distance to what each pixel shows. */
  nearness: Float32Array;
}

export interface Lens {
  pan: number;
  tilt: number;
  zoom: number;
}

/** A corner as the lens sees it, with its light from 0 to 256. */
type Corner = [x: number, y: number, z: number, light: number];

const NEAREST = 0.2;
const FOCAL_LENGTH = 0.72;
const LAMP: Point = [0.35, 0.85, -0.4];

const dim = (colour: number, light: number) =>
  ((((colour & 0xff00ff) * light) >>> 8) & 0xff00ff) |
  ((((colour & 0xff00) * light) >>> 8) & 0xff00);

const between = (a: Corner, b: Corner, part: number): Corner => [
  a[0] + (b[0] - a[0]) * part,
  a[1] + (b[1] - a[1]) * part,
  a[2] + (b[2] - a[2]) * part,
  a[3] + (b[3] - a[3]) * part,
];

/** Tops are bright, sides darken towards the ground, and light falls in pools. */
function lightAt([x, y, z]: Point, normal: Point) {
  const facing = 0.84 + 0.17 * dot(normal, LAMP);
  const contact = normal[1] > 0.9 ? 1 : Math.min(1.1, 0.88 + y * 0.13);
  const pools = 0.965 + 0.035 * Math.cos(x * 0.8) * Math.cos(z * 0.7);
  return Math.min(256, 262 * facing * contact * pools);
}

function clipBehind(corners: Corner[]) {
  return corners.flatMap((a, i) => {
    const b = corners[(i + 1) % corners.length]!;
    const kept = a[2] >= NEAREST ? [a] : [];
    return a[2] >= NEAREST === b[2] >= NEAREST
      ? kept
      : [...kept, between(a, b, (NEAREST - a[2]) / (b[2] - a[2]))];
  });
}

const MAX_HEIGHT = 1080;
/** Where each row enters and leaves the face being filled: x, nearness, light. */
const lefts = new Float64Array(MAX_HEIGHT * 3);
const rights = new Float64Array(MAX_HEIGHT * 3);

function traceEdge(
  ends: Float64Array,
  top: Corner,
  bottom: Corner,
  height: number,
) {
  const last = Math.min(height, Math.ceil(bottom[1]));
  for (let y = Math.max(0, Math.ceil(top[1])); y < last; y++) {
    const part = (y - top[1]) / (bottom[1] - top[1]);
    ends[y * 3] = top[0] + (bottom[0] - top[0]) * part;
    ends[y * 3 + 1] = top[2] + (bottom[2] - top[2]) * part;
    ends[y * 3 + 2] = top[3] + (bottom[3] - top[3]) * part;
  }
}

function fillRow({width, pixels, nearness}: Canvas, y: number, colour: number) {
  const left = lefts[y * 3]! < rights[y * 3]! ? lefts : rights;
  const right = left === lefts ? rights : lefts;
  const x = left[y * 3]!;
  const span = right[y * 3]! - x;
  const from = Math.max(0, Math.min(width, Math.ceil(x))) | 0;
  const end =
    (y * width + Math.max(0, Math.min(width, Math.ceil(right[y * 3]!)))) | 0;
  const nearStep = (right[y * 3 + 1]! - left[y * 3 + 1]!) / span;
  const lightStep = (right[y * 3 + 2]! - left[y * 3 + 2]!) / span;
  let near = left[y * 3 + 1]! + nearStep * (from - x);
  let light = left[y * 3 + 2]! + lightStep * (from - x);
  for (let at = (y * width + from) | 0; at < end; at++) {
    if (near > nearness[at]!) {
      if (colour === SHADOW) {
        pixels[at] = dim(pixels[at]!, 222);
      } else {
        pixels[at] = dim(colour, light | 0);
        nearness[at] = near;
      }
    }
    near += nearStep;
    light += lightStep;
  }
}

function fill(canvas: Canvas, corners: Corner[], colour: number) {
  let top = Infinity;
  let bottom = -Infinity;
  let a = corners[corners.length - 1]!;
  for (const b of corners) {
    if (a[1] < b[1]) {
      traceEdge(lefts, a, b, canvas.height);
    } else {
      traceEdge(rights, b, a, canvas.height);
    }
    top = Math.min(top, b[1]);
    bottom = Math.max(bottom, b[1]);
    a = b;
  }
  for (
    let y = Math.max(0, Math.ceil(top)) | 0;
    y < Math.min(canvas.height, bottom);
    y++
  ) {
    fillRow(canvas, y, colour);
  }
}

/** The faces that can be seen from a spot, with their light worked out. */
export const lit = (faces: Face[], eye: Point) =>
  faces
    .filter(({corners, normal}) => dot(normal, minus(eye, corners[0]!)) > 0)
    .map(({corners, normal, colour}) => ({
      colour,
      rays: corners.map((p): Corner => [
        p[0] - eye[0],
        p[1] - eye[1],
        p[2] - eye[2],
        lightAt(p, normal),
      ]),
    }));

/** Draws faces in perspective, behind or in front of what the canvas holds. */
export function draw(
  canvas: Canvas,
  faces: ReturnType<typeof lit>,
  lens: Lens,
) {
  const [pan, tilt] = [(lens.pan * Math.PI) / 180, (lens.tilt * Math.PI) / 180];
  const [sinPan, cosPan, sinTilt, cosTilt] = [
    Math.sin(pan),
    Math.cos(pan),
    Math.sin(tilt),
    Math.cos(tilt),
  ];
  const scale = canvas.width * FOCAL_LENGTH * lens.zoom;
  const turn = (ray: Corner): Corner => {
    const ahead = ray[0] * sinPan + ray[2] * cosPan;
    return [
      ray[0] * cosPan - ray[2] * sinPan,
      ahead * sinTilt - ray[1] * cosTilt,
      ahead * cosTilt + ray[1] * sinTilt,
      ray[3],
    ];
  };
  for (const {rays, colour} of faces) {
    const seen = rays.map(turn);
    if (
      seen.every(c => c[2] < NEAREST) ||
      seen.every(c => c[0] * scale > (c[2] * canvas.width) / 2) ||
      seen.every(c => -c[0] * scale > (c[2] * canvas.width) / 2)
    ) {
      continue;
    }
    const corners = seen.some(c => c[2] < NEAREST) ? clipBehind(seen) : seen;
    for (const corner of corners) {
      corner[2] = 1 / corner[2];
      corner[0] = canvas.width / 2 + corner[0] * scale * corner[2];
      corner[1] = canvas.height / 2 + corner[1] * scale * corner[2];
    }
    fill(canvas, corners, colour);
  }
}
