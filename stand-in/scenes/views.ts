import type {Point, World} from './shapes';
import {shop, shopWithDisplay} from './shop';
import {warehouse} from './warehouse';
import {yard} from './yard';

/** Where a camera hangs, and where it points at rest, in degrees. */
export interface View {
  world: World;
  eye: Point;
  pan: number;
  tilt: number;
}

const aisle: View = {world: shop, eye: [0.2, 3.1, -1.6], pan: -3, tilt: -19};

export const views = {
  aisle,
  till: {world: shop, eye: [-0.4, 3.2, -11.2], pan: -36, tilt: -24},
  entrance: {world: shop, eye: [7.6, 3.2, -5], pan: -152, tilt: -22},
  floor: {world: shop, eye: [8.4, 3.8, -5], pan: -38, tilt: -19},
  dock: {world: warehouse, eye: [3.6, 4.2, -0.6], pan: -17, tilt: -17},
  racking: {world: warehouse, eye: [-8.4, 4, -8.5], pan: -3, tilt: -17},
  yard: {world: yard, eye: [11, 7, -3], pan: -38, tilt: -17},
  parking: {world: yard, eye: [9, 7, -2], pan: -148, tilt: -25},
  display: {...aisle, world: shopWithDisplay},
} satisfies Record<string, View>;

export type ViewName = keyof typeof views;

export const isView = (name: string): name is ViewName => name in views;
