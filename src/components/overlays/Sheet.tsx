import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { Overlay, type OverlayProps } from './Overlay';
import { sheetChrome } from './sheetChrome';
import { Column } from '../layout/Column';

const MAX_SHEET_WIDTH = 560;
const MAX_HEIGHT_FRACTION = 0.85;

export function useSheetContentStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return { paddingHorizontal: spacing.lg, paddingBottom: bottom + spacing.lg };
}

/** A modal sheet as tall as its child, which must be one of the library's scrollables. */
export function SheetFrame({ title, onClose, children }: OverlayProps): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <Overlay title={title} onClose={onClose}>
      <BottomSheet
        {...sheetChrome}
        enablePanDownToClose
        maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
        style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
        onClose={onClose}
      >
        {children}
      </BottomSheet>
    </Overlay>
  );
}

export function Sheet({ children, ...frameProps }: OverlayProps): ReactElement {
  const contentStyle = useSheetContentStyle();
  return (
    <SheetFrame {...frameProps}>
      <BottomSheetScrollView tabIndex={0} contentContainerStyle={contentStyle}>
        <Column>{children}</Column>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
