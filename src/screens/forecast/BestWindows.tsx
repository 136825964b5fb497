import times from 'lodash/times';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Column } from '@/components/layout/Column';
import { ListRow } from '@/components/layout/ListRow';
import { Row } from '@/components/layout/Row';
import { RowGroup } from '@/components/layout/RowGroup';
import { AppText } from '@/components/text/AppText';
import { Badge } from '@/components/text/Badge';
import { Glyph } from '@/components/text/Glyph';
import { Heading } from '@/components/text/Heading';
import { PeriodSheet } from '@/components/timeline/PeriodSheet';
import { getWindowProgress } from '@/domain/forecast/periodStatus';
import { MAX_RATING } from '@/domain/forecast/ratings';
import type { FishingWindow, Forecast } from '@/domain/forecast/types';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useAppSelector } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { joinDetails, joinPhrases } from '@/i18n/formatText';
import { formatEventRange } from '@/i18n/formatTime';
import { formatAdjacentDayNote, formatSpokenWindow, formatWindowCause } from '@/i18n/formatWindow';
import { selectViewedNowMs } from '@/store/forecast/forecastSelectors';
import { applyOpacity, colors, periodColors, radii, spacing } from '@/theme';

interface WindowRowProps {
  forecast: Forecast;
  window: FishingWindow;
  onPress: () => void;
}

function WindowRow({
  forecast: { date, timeZone },
  window,
  onPress,
}: WindowRowProps): ReactElement {
  const { t } = useTranslation();
  const timeFormat = useTimeFormat(timeZone);
  const { isCompact } = useLayoutClass();
  const nowMs = useAppSelector(selectViewedNowMs);
  const progress = nowMs === null ? 'upcoming' : getWindowProgress(window, nowMs);
  const dayNote = formatAdjacentDayNote(window, date, timeZone);
  const color = applyOpacity(periodColors[window.kind], progress === 'finished' ? 0.5 : 1);
  const textColor = progress === 'finished' ? colors.foregroundTertiary : undefined;
  const spokenProgress = progress !== 'upcoming' && t(`periods.progress.${progress}`);

  return (
    <Touchable
      testID="window-row"
      aria-label={joinPhrases([formatSpokenWindow(window, timeFormat), dayNote, spokenProgress])}
      style={styles.row}
      onPress={onPress}
    >
      <View
        style={[
          styles.stripe,
          window.kind === 'minor' && styles.minorStripe,
          { backgroundColor: color },
        ]}
      />
      <Column gap="xxs" isFlexible>
        <Row canWrap style={styles.titleRow}>
          <AppText variant="rowTitle" color={textColor}>
            {formatEventRange(window, timeFormat)}
          </AppText>
          {progress === 'active' && <Badge label={t('periods.now')} color={colors.live} />}
        </Row>
        <AppText variant="detail" color={textColor}>
          {joinDetails([t(`periods.kinds.${window.kind}`), formatWindowCause(window), dayNote])}
        </AppText>
      </Column>
      <View style={styles.rating}>
        {times(MAX_RATING, (index) => (
          <Glyph
            key={index}
            name="fish"
            size={isCompact ? 12 : 15}
            color={index < window.rating ? color : colors.outlineStrong}
          />
        ))}
      </View>
    </Touchable>
  );
}

export function BestWindows({
  forecast,
  windows,
}: {
  forecast: Forecast;
  windows: FishingWindow[];
}): ReactElement {
  const { t } = useTranslation();
  const [openWindow, setOpenWindow] = useState<FishingWindow | null>(null);
  return (
    <>
      <Heading>{t('forecast.bestWindows')}</Heading>
      <RowGroup>
        {windows.map((window) => (
          <WindowRow
            key={window.peak}
            forecast={forecast}
            window={window}
            onPress={() => setOpenWindow(window)}
          />
        ))}
        {windows.length === 0 && (
          <ListRow title={t('status.none')} detail={t('status.noneDetail')} />
        )}
      </RowGroup>
      {openWindow && (
        <PeriodSheet
          window={openWindow}
          timeZone={forecast.timeZone}
          onClose={() => setOpenWindow(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.md },
  titleRow: { rowGap: spacing.xxs },
  stripe: { alignSelf: 'stretch', width: 4, borderRadius: radii.round },
  minorStripe: { marginVertical: 10 },
  rating: { flexDirection: 'row' },
});
