import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './Row';

/** Gives its children equal widths, and wraps them when one would fall below `minColumnWidth`. */
export function EqualColumns({
  minColumnWidth = 130,
  children,
}: PropsWithChildren<{ minColumnWidth?: number }>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minColumnWidth * fontScale };
  return (
    <Row canWrap isTopAligned gap="md">
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}
