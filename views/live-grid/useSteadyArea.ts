import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {Size} from '../../core/tiling';
import {useSideways} from '../../helpers/useSideways';

/** The most that the tabs and the home bar take from a screen. */
const MOST_TABS_HEIGHT = 110;

/**
 * The tiles' area with no passing bar, banner or notice in it. Columns and
 * renditions go by this, so that those neither shuffle tiles nor restart streams.
 */
export function useSteadyArea(area: Size): Size {
  const sideways = useSideways();
  const withoutTabs = Math.min(
    useWindowDimensions().height,
    useSafeAreaFrame().height + MOST_TABS_HEIGHT,
  );
  const [tallest, setTallest] = useState(area);
  if (area.width !== tallest.width || area.height > tallest.height) {
    setTallest(area);
  }
  return sideways ? {...tallest, height: withoutTabs} : tallest;
}
