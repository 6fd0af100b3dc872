import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useSideways} from '../../helpers/useSideways';

const LOWEST_TABLET = 500;

/** Whether this is a phone held sideways, which has no height to spare. */
export function useLowScreen(): boolean {
  const {height} = useSafeAreaFrame();
  return useSideways() && height < LOWEST_TABLET;
}
