import {useSafeAreaFrame} from 'react-native-safe-area-context';

/** An upright phone with its keyboard open is wider than tall too, but narrower than this. */
const LEAST_WIDTH = 540;

/** Whether this screen is in landscape. */
export function useSideways(): boolean {
  const {width, height} = useSafeAreaFrame();
  return width > Math.max(height, LEAST_WIDTH);
}
