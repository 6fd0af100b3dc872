export const RULER_HEIGHT = 18;
export const LANE_GAP = 2;
/** The room beneath the lanes, for the playhead's knob. */
export const KNOB = 12;

const NAMED_LANE_HEIGHT = 13;
const UNNAMED_LANES_HEIGHT = 28;

/** Lanes without names share one height between them. */
export const laneHeight = (count: number, named: boolean): number =>
  named ? NAMED_LANE_HEIGHT : UNNAMED_LANES_HEIGHT / count - LANE_GAP;
