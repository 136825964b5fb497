import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, radii } from '@/theme';

import { type CatchMarker, groupMarkers, MARKER_SIZE, type MarkerGroup } from './markerGroups';
import { MARKER_ROW_HEIGHT, PLOT_HEIGHT, type TimelineScale } from './timelineGeometry';
import { AppText } from '../text/AppText';
import { Glyph } from '../text/Glyph';

function getGroupColor(group: MarkerGroup): string {
  return group.hasRecord ? colors.trophy : colors.foreground;
}

export function CatchMarkers({
  scale,
  markers,
}: {
  scale: TimelineScale;
  markers: CatchMarker[];
}): ReactElement {
  const groups = groupMarkers(scale, markers);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={scale.width} height={MARKER_ROW_HEIGHT + PLOT_HEIGHT}>
        {groups.map((group) => (
          <Path
            key={group.left}
            d={group.xs.map((x) => `M ${x} ${MARKER_ROW_HEIGHT} v ${PLOT_HEIGHT}`).join(' ')}
            stroke={getGroupColor(group)}
            strokeOpacity={0.7}
            strokeDasharray="2 3"
          />
        ))}
      </Svg>
      {groups.map((group) => (
        <View
          key={group.left}
          style={[styles.marker, { left: group.left, backgroundColor: getGroupColor(group) }]}
        >
          {group.xs.length === 1 ? (
            <Glyph name={group.hasRecord ? 'trophy' : 'fish'} size={14} color={colors.onPrimary} />
          ) : (
            <AppText
              variant="overline"
              color={colors.onPrimary}
              allowFontScaling={false}
              style={styles.count}
            >
              {group.xs.length}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { letterSpacing: 0 },
});
