import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '../core/tiling';

/** A view's size, once known, and the `onLayout` that tells it. */
export function useSize(): [
  Size | undefined,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size>();
  const onLayout = useCallback(({nativeEvent: {layout}}: LayoutChangeEvent) => {
    const {width, height} = layout;
    if (width && height) {
      setSize(last =>
        last?.width === width && last.height === height
          ? last
          : {width, height},
      );
    }
  }, []);
  return [size, onLayout];
}
