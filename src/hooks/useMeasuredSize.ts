import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/geo/geometry';

/** The size is `null` until the first layout. A hidden view keeps its last size. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && (width !== size?.width || height !== size.height)) {
      setSize({ width, height });
    }
  }

  return [size, handleLayout];
}
