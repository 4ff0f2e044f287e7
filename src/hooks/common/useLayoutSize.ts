import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../types/placement';

/** A view's size, and its `onLayout`. A hidden view keeps the size that it last had. */
export default function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize(old =>
        old?.width === width && old.height === height ? old : { width, height },
      );
    }
  }, []);
  return [size, onLayout] as const;
}
