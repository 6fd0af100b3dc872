import {useEffect, useState} from 'react';
import {downloads} from '../device/downloads';
import {useIsVisible} from './visibility';

/**
 * Where a saved file can be shown from: undefined until known, and null if it
 * is gone. It looks again at each return, since files can be removed outside.
 */
export function useSavedFile(
  uri: string | undefined,
): string | null | undefined {
  const visible = useIsVisible();
  const [found, setFound] = useState<{uri: string; address: string | null}>();
  useEffect(() => {
    let current = true;
    if (uri && visible) {
      downloads
        .locate(uri)
        .catch(() => null)
        .then(address => current && setFound({uri, address}));
    }
    return () => {
      current = false;
    };
  }, [uri, visible]);
  return found?.uri === uri ? found?.address : undefined;
}
