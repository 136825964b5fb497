import { useWindowDimensions } from 'react-native';

import { TABLET_MIN_WIDTH } from '@/theme';

const COMPACT_MAX_WIDTH = 350;
const SHORT_MAX_HEIGHT = 500;
const LARGE_TEXT_MIN_SCALE = 1.35;

interface LayoutClass {
  isTablet: boolean;
  /** True on the narrowest phones. */
  isCompact: boolean;
  /** True on a phone in landscape. */
  isShort: boolean;
  /** True when the system font is so large that side-by-side content has to stack. */
  hasLargeText: boolean;
}

export function useLayoutClass(): LayoutClass {
  const { width, height, fontScale } = useWindowDimensions();
  const isShort = height <= SHORT_MAX_HEIGHT;
  return {
    isTablet: width >= TABLET_MIN_WIDTH && !isShort,
    isShort,
    isCompact: width <= COMPACT_MAX_WIDTH,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}
