import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, type ReactElement, type Ref, useState } from 'react';
import { View } from 'react-native';

// With FlashList's default, a new first row would be inserted above the viewport.
const TOP_ANCHORED = { disabled: true };

/**
 * A FlashList that pauses while it has no layout. Under `display: none` every row measures zero,
 * and the list would mount all of its rows to fill the viewport.
 */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const [hasLayout, setHasLayout] = useState(false);
  return (
    <>
      <View onLayout={({ nativeEvent }) => setHasLayout(nativeEvent.layout.width > 0)} />
      <Activity mode={hasLayout ? 'visible' : 'hidden'}>
        <FlashList maintainVisibleContentPosition={TOP_ANCHORED} {...props} />
      </Activity>
    </>
  );
}
