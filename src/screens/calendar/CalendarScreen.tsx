import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/controls/PillButton';
import { Page } from '@/components/layout/Page';
import { PageScroller } from '@/components/layout/PageScroller';
import { Row } from '@/components/layout/Row';
import { TwoColumns } from '@/components/layout/TwoColumns';
import { LocationSwitcher } from '@/components/location/LocationSwitcher';
import { listPlanningDays } from '@/domain/forecast/bestDays';
import { addMonths, getMonth } from '@/domain/time/calendarMonth';
import type { LocalDate } from '@/domain/time/localDate';
import { useActiveObserver } from '@/hooks/useActiveObserver';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectToday } from '@/store/clock/clockSelectors';
import { showForecastDate } from '@/store/forecast/forecastThunks';

import { BestDays } from './BestDays';
import { MonthGrid } from './MonthGrid';
import { MonthStepper } from './MonthStepper';
import { PeriodsByDay } from './PeriodsByDay';
import { ScoreLegend } from './ScoreLegend';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const observer = useActiveObserver();
  const today = useAppSelector(selectToday);
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(getMonth(today), monthOffset);
  const planningDays = listPlanningDays(observer, month, today);

  function stepMonth(monthCount: number): void {
    setMonthOffset((offset) => offset + monthCount);
  }

  function openDay(date: LocalDate): void {
    dispatch(showForecastDate(date));
    navigation.navigate('Forecast');
  }

  return (
    <Page>
      <PageScroller>
        <MonthStepper month={month} onStep={stepMonth} />
        <Row isSpread>
          <LocationSwitcher tone="outlined" />
          {monthOffset !== 0 && (
            <PillButton
              isSmall
              tone="text"
              label={t('calendar.thisMonth')}
              onPress={() => setMonthOffset(0)}
            />
          )}
        </Row>
        <TwoColumns
          first={
            <>
              <MonthGrid
                observer={observer}
                month={month}
                today={today}
                onStep={stepMonth}
                onDayPress={openDay}
              />
              <ScoreLegend />
              <BestDays days={planningDays} isPast={monthOffset < 0} onDayPress={openDay} />
            </>
          }
          second={<PeriodsByDay days={planningDays} onDayPress={openDay} />}
        />
      </PageScroller>
    </Page>
  );
}
