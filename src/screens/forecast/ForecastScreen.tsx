import { useFocusEffect, useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/controls/FloatingButton';
import { Page } from '@/components/layout/Page';
import { PageScroller } from '@/components/layout/PageScroller';
import { TwoColumns } from '@/components/layout/TwoColumns';
import { getForecast, listWindowsInInterval } from '@/domain/forecast/forecastCache';
import { useActiveObserver } from '@/hooks/useActiveObserver';
import { useAppSelector } from '@/hooks/useStore';
import { selectViewedDate } from '@/store/forecast/forecastSelectors';

import { BestWindows } from './BestWindows';
import { DayTimeline } from './DayTimeline';
import { ForecastNotices } from './ForecastNotices';
import { ForecastHero } from './hero/ForecastHero';
import { MoonPanel } from './MoonPanel';
import { ScoreBreakdown } from './ScoreBreakdown';
import { SunPanel } from './sun/SunPanel';
import { WeekOutlook } from './WeekOutlook';

export function ForecastScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const observer = useActiveObserver();
  const date = useAppSelector(selectViewedDate);
  const forecast = getForecast(observer, date);
  const windows = useMemo(() => listWindowsInInterval(forecast, forecast.day), [forecast]);
  const scrollerRef = useRef<ScrollView>(null);

  useScrollToTop(scrollerRef);
  // A day or spot chosen on another tab opens at its score.
  useFocusEffect(useCallback(() => scrollerRef.current?.scrollTo({ y: 0, animated: false }), []));

  return (
    <Page isEdgeToEdge>
      <PageScroller
        ref={scrollerRef}
        hero={<ForecastHero forecast={forecast} />}
        bottomClearance={FLOATING_BUTTON_CLEARANCE}
      >
        <ForecastNotices forecast={forecast} />
        <TwoColumns
          first={
            <>
              <DayTimeline forecast={forecast} windows={windows} />
              <WeekOutlook observer={observer} date={date} />
              <BestWindows forecast={forecast} windows={windows} />
            </>
          }
          second={
            <>
              <SunPanel forecast={forecast} />
              <MoonPanel forecast={forecast} />
              <ScoreBreakdown forecast={forecast} />
            </>
          }
        />
      </PageScroller>
      <FloatingButton
        icon="fish"
        label={t('catches.log')}
        onPress={() => navigation.navigate('CatchEditor', {})}
      />
    </Page>
  );
}
