import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';

import { Row } from '@/components/layout/Row';
import { LocationSwitcher } from '@/components/location/LocationSwitcher';
import { GlowingMoon } from '@/components/sky/GlowingMoon';
import { Ripples } from '@/components/sky/Ripples';
import { Shoreline } from '@/components/sky/Shoreline';
import { AppText } from '@/components/text/AppText';
import type { Forecast } from '@/domain/forecast/types';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { colors, MAX_CONTENT_WIDTH, spacing } from '@/theme';

import { BestDayBadge } from './BestDayBadge';
import { DateStepper } from './DateStepper';
import { PeriodStatusLine } from './PeriodStatusLine';
import { ScoreDial } from './ScoreDial';
import { SkyLayers } from './SkyLayers';

export function ForecastHero({ forecast }: { forecast: Forecast }): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { isCompact, isTablet, hasLargeText } = useLayoutClass();
  const phoneScale = isCompact ? 0.84 : 1;
  const scale = isTablet ? 1.2 : phoneScale;

  return (
    <View>
      <View style={[styles.sky, { paddingTop: top + spacing.md }]}>
        <SkyLayers forecast={forecast} surface="sky" />
        <Row isSpread canWrap={hasLargeText} style={styles.column}>
          <LocationSwitcher tone="translucent" />
          <DateStepper forecast={forecast} />
        </Row>
        <View style={[styles.column, styles.readouts, hasLargeText && styles.stacked]}>
          <View style={!hasLargeText && styles.half}>
            <ScoreDial score={forecast.score} label={forecast.label} size={176 * scale} />
          </View>
          <View style={[styles.moon, !hasLargeText && styles.half]}>
            <GlowingMoon size={76 * scale} phase={forecast} />
            <AppText variant="control" isCentered style={styles.phaseName}>
              {t(`moonPhases.${forecast.phaseName}`)}
            </AppText>
            <AppText variant="detail" color={colors.foreground} isCentered>
              {t('forecast.illumination', { percent: Math.round(forecast.illumPct) })}
            </AppText>
          </View>
        </View>
        <Shoreline />
      </View>
      <View>
        <SkyLayers forecast={forecast} surface="water" />
        <View style={[styles.column, styles.reflection]}>
          <View style={styles.half}>
            <BestDayBadge forecast={forecast} />
          </View>
          <View aria-hidden style={[styles.half, { opacity: 0.3 + 0.007 * forecast.illumPct }]}>
            <Svg width={64} height={26}>
              <Ripples centerX={32} top={3} rowHeight={4} color={colors.moon} />
            </Svg>
          </View>
        </View>
        <View style={styles.column}>
          <PeriodStatusLine forecast={forecast} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden' },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  readouts: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.lg },
  stacked: { flexDirection: 'column-reverse', gap: spacing.lg },
  half: { flex: 1, alignItems: 'center' },
  moon: { alignItems: 'center', paddingBottom: spacing.md },
  phaseName: { marginTop: spacing.md },
  reflection: { flexDirection: 'row' },
});
