import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Freeze } from 'react-freeze';
import { View } from 'react-native';

import { useHasLayout } from '@/hooks/useHasLayout';

// With FlashList's default, a new first row would be inserted above the viewport.
const TOP_ANCHORED = { disabled: true };

/**
 * A FlashList that pauses while it has no layout. Under `display: none` every row measures zero,
 * and the list would mount all of its rows to fill the viewport.
 */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const [hasLayout, handleLayout] = useHasLayout();
  return (
    <>
      <View onLayout={handleLayout} />
      <Freeze freeze={!hasLayout}>
        <FlashList maintainVisibleContentPosition={TOP_ANCHORED} {...props} />
      </Freeze>
    </>
  );
}
