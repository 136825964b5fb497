import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Tracks whether a view is laid out, which it is not while an ancestor has `display: none`. */
export function useHasLayout(): [boolean, (event: LayoutChangeEvent) => void] {
  const [hasLayout, setHasLayout] = useState(false);
  return [hasLayout, ({ nativeEvent }) => setHasLayout(nativeEvent.layout.width > 0)];
}
