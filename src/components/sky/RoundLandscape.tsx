import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SkyPhase } from '@/domain/forecast/skyLight';
import { colors, radii } from '@/theme';

import { Landscape } from './Landscape';

/** The illustration of an empty state. */
export function RoundLandscape({ skyPhase }: { skyPhase: SkyPhase }): ReactElement {
  return (
    <View style={styles.circle}>
      <Landscape skyPhase={skyPhase} seed={skyPhase} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 168,
    height: 168,
    overflow: 'hidden',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
  },
});
