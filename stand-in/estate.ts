import type {Span} from '../core/model';
import type {Aim} from './scenes/film';
import type {ViewName} from './scenes/views';

export interface SiteRecord {
  id: string;
  name: string;
  timeZone?: string;
}

export interface PresetRecord {
  id: string;
  name: string;
  index: number;
  aim: Aim;
}

export interface CameraRecord {
  id: string;
  siteId: string;
  name: string;
  online: boolean;
  ptz: boolean;
  order: number;
  view: ViewName;
  presets: PresetRecord[];
  /** The playlist of a real camera. */
  sourceUrl?: string;
  /** Takes the place of the daily pattern. */
  recordings?: Span[];
  unplayable?: Span[];
  frozenAt?: number;
}

export interface Source {
  name: string;
  url: string;
}

export const demoSites = (): SiteRecord[] => [
  {id: 's1', name: 'High Street Store'},
  {id: 's2', name: 'North Warehouse'},
  {id: 's3', name: 'Auckland Branch', timeZone: 'Pacific/Auckland'},
];

const CAMERAS: Record<string, Record<string, ViewName>> = {
  s1: {
    'Main aisle': 'aisle',
    Tills: 'till',
    Entrance: 'entrance',
    Yard: 'yard',
    'Sales floor': 'floor',
    'Car park': 'parking',
    'Loading dock': 'dock',
    Stockroom: 'racking',
    'Express tills': 'till',
    Groceries: 'aisle',
    'Lorry bays': 'yard',
    'Fruit stands': 'entrance',
    'Goods in': 'dock',
    Promotions: 'floor',
    'Bulk store': 'racking',
    'Staff parking': 'parking',
    Household: 'aisle',
    'Back gate': 'yard',
    Roof: 'parking',
    'Returns desk': 'till',
  },
  s2: {
    Dispatch: 'dock',
    'Rack row A': 'racking',
    'North yard': 'yard',
    'Visitor parking': 'parking',
    'Rack row B': 'racking',
  },
  s3: {'Front door': 'entrance', Checkout: 'till', 'Shop floor': 'floor'},
};
const PTZ = ['c1', 'c7', 'c19', 'c21'];
const OFFLINE = ['c18', 'c19'];

/** Name, pan, tilt and zoom, from index 1 up. */
type Stop = [string, number, number, number];
const HOME: Stop = ['Home', 0, 0, 1];
const PRESETS: Partial<Record<ViewName, Stop[]>> = {
  aisle: [
    HOME,
    ['End of aisle', 3, 10, 3],
    ['Left shelves', -32, 0, 1.5],
    ['Fruit stand', 90, -8, 1.6],
  ],
  dock: [
    HOME,
    ['Dock door', 1, 6, 2.4],
    ['Pallets', 30, -3, 1.8],
    ['Racking', -48, 8, 1.2],
  ],
};

const presetsFor = (view: ViewName) =>
  (PRESETS[view] ?? [HOME])
    .map(([name, pan, tilt, zoom], i) => ({
      id: `p${i + 1}`,
      name,
      index: i + 1,
      aim: {pan, tilt, zoom},
    }))
    .reverse();

export const plainCamera = (
  id: string,
  siteId: string,
  name: string,
  order: number,
  view: ViewName,
): CameraRecord => ({
  id,
  siteId,
  name,
  order,
  view,
  online: true,
  ptz: false,
  presets: [],
});

export function demoCameras(sources: Source[]): CameraRecord[] {
  const real = sources.map(({name, url}, i) => ({
    ...plainCamera(`x${i + 1}`, 's1', name, i + 1, 'aisle'),
    sourceUrl: url,
    recordings: [],
  }));
  let count = 0;
  const drawn = Object.entries(CAMERAS).flatMap(([siteId, cameras]) =>
    Object.entries(cameras).map(([name, view], i) => {
      const id = `c${++count}`;
      const order = i + 1 + (siteId === 's1' ? real.length : 0);
      const ptz = PTZ.includes(id);
      return {
        ...plainCamera(id, siteId, name, order, view),
        online: !OFFLINE.includes(id),
        ptz,
        presets: ptz ? presetsFor(view) : [],
      };
    }),
  );
  return [...real, ...drawn];
}
