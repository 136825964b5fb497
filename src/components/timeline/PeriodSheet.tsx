import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findNearestSyzygy } from '@/domain/forecast/moonPhase';
import { BASE_RATINGS, MAX_RATING } from '@/domain/forecast/ratings';
import type { FishingWindow } from '@/domain/forecast/types';
import { roundToMinute } from '@/domain/time/durations';
import { containsTime } from '@/domain/time/interval';
import { getLocalDate } from '@/domain/time/localDate';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useAppSelector } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatDate } from '@/i18n/formatDate';
import { formatEventRange, formatEventTime, getEventTimePart } from '@/i18n/formatTime';
import { selectNowMs } from '@/store/clock/clockSelectors';
import { colors } from '@/theme';

import { PeriodBadge } from './PeriodBadge';
import { Column } from '../layout/Column';
import { ListRow } from '../layout/ListRow';
import { Panel } from '../layout/Panel';
import { Row } from '../layout/Row';
import { RowGroup } from '../layout/RowGroup';
import { Sheet } from '../overlays/Sheet';
import { AppText } from '../text/AppText';
import { Badge } from '../text/Badge';
import { Numeral } from '../text/Numeral';
import { Statistic } from '../text/Statistic';

const PERIOD_INSTANTS = ['start', 'peak', 'end'] as const;

function RatingRow({
  title,
  points,
  isBonus = true,
}: {
  title: string;
  points: number;
  isBonus?: boolean;
}): ReactElement {
  return (
    <ListRow
      icon={points > 0 ? 'check-circle' : 'circle-outline'}
      iconColor={points > 0 ? colors.live : colors.foregroundTertiary}
      title={title}
      trailing={<AppText variant="action">{isBonus ? `+${points}` : points}</AppText>}
    />
  );
}

function RatingBreakdown({ window }: { window: FishingWindow }): ReactElement {
  const { t } = useTranslation();
  const phase = window.hasPhaseBonus ? findNearestSyzygy(window.peak).phaseName : 'none';
  const total = {
    value: String(window.rating),
    unit: t('periods.sheet.outOf', { maxRating: MAX_RATING }),
  };
  return (
    <RowGroup>
      <RatingRow
        title={t(`periods.titles.${window.kind}`)}
        points={BASE_RATINGS[window.kind]}
        isBonus={false}
      />
      <RatingRow title={t(`periods.sheet.phase.${phase}`)} points={window.hasPhaseBonus ? 1 : 0} />
      <RatingRow
        title={t(`periods.sheet.twilight.${window.twilight ?? 'none'}`)}
        points={window.twilight ? 1 : 0}
      />
      <ListRow title={t('periods.sheet.rating')} trailing={<Numeral parts={[total]} />} />
    </RowGroup>
  );
}

interface PeriodSheetProps {
  window: FishingWindow;
  timeZone: string;
  onClose: () => void;
}

export function PeriodSheet({ window, timeZone, onClose }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const timeFormat = useTimeFormat(timeZone);
  const { isCompact } = useLayoutClass();
  const isActive = useAppSelector((state) => containsTime(window, selectNowMs(state)));
  return (
    <Sheet title={t(`periods.titles.${window.kind}`)} onClose={onClose}>
      <Column gap="xs">
        <Row>
          <PeriodBadge kind={window.kind} />
          {isActive && <Badge label={t('periods.now')} color={colors.live} />}
        </Row>
        <AppText variant={isCompact ? 'heading' : 'title'} role="heading">
          {formatEventRange(window, timeFormat)}
        </AppText>
        <AppText color={colors.foregroundSecondary}>
          {t(`periods.sheet.causes.${window.cause}`, {
            time: formatEventTime(window.peak, timeFormat),
          })}
        </AppText>
      </Column>
      <Panel>
        <Row isSpread canWrap>
          {PERIOD_INSTANTS.map((instant) => (
            <Statistic
              key={instant}
              variant="numeral"
              label={t(`periods.sheet.${instant}`)}
              value={[getEventTimePart(window[instant], timeFormat)]}
              note={formatDate(getLocalDate(roundToMinute(window[instant]), timeZone), 'short')}
            />
          ))}
        </Row>
      </Panel>
      <RatingBreakdown window={window} />
    </Sheet>
  );
}
