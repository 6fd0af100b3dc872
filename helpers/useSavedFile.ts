import {useEffect, useState} from 'react';
import {downloads} from '../device/downloads';
import {useVisibility} from './visibility';

/**
 * Where a saved file can be shown from: undefined until known, and null if it
 * is gone. It looks again at each return, since files can be removed outside,
 * and renders only if the answer has changed.
 */
export function useSavedFile(
  uri: string | undefined,
): string | null | undefined {
  const visibility = useVisibility();
  const [found, setFound] = useState<{uri: string; address: string | null}>();
  useEffect(() => {
    let current = true;
    let known: string | null | undefined;
    const look = async (): Promise<void> => {
      if (uri && visibility.get()) {
        const address = await downloads.locate(uri).catch(() => null);
        if (current && address !== known) {
          known = address;
          setFound({uri, address});
        }
      }
    };
    look();
    const unsubscribe = visibility.subscribe(look);
    return () => {
      current = false;
      unsubscribe();
    };
  }, [uri, visibility]);
  return found?.uri === uri ? found?.address : undefined;
}
