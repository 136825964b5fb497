import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayAxis } from '@/components/charts/DayAxis';
import { PillButton } from '@/components/controls/PillButton';
import { Panel } from '@/components/layout/Panel';
import { Row } from '@/components/layout/Row';
import { Moon } from '@/components/sky/Moon';
import { Statistic } from '@/components/text/Statistic';
import { SlimTimeline } from '@/components/timeline/SlimTimeline';
import { getForecast } from '@/domain/forecast/forecastCache';
import type { Spot } from '@/domain/journal/records';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { joinDetails } from '@/i18n/formatText';
import { formatEventRange } from '@/i18n/formatTime';
import { selectTimeZone, selectToday } from '@/store/clock/clockSelectors';
import { showForecastDate } from '@/store/forecast/forecastThunks';
import { activeSpotChanged } from '@/store/location/locationSlice';
import { scoreColors } from '@/theme';

export function SpotForecastPanel({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const timeFormat = useTimeFormat(useAppSelector(selectTimeZone));
  const forecast = getForecast({ ...spot, timeZone: timeFormat.timeZone }, today);
  const [bestWindow] = forecast.windows;

  function openForecast(): void {
    dispatch(activeSpotChanged(spot.id));
    dispatch(showForecastDate(today));
    navigation.navigate('Forecast');
  }

  return (
    <Panel>
      <Row isSpread>
        <Statistic
          variant="title"
          label={t('spots.todaysScore')}
          color={scoreColors[forecast.label]}
          value={[{ value: String(forecast.score), unit: t(`scoreLabels.${forecast.label}`) }]}
          note={
            bestWindow &&
            joinDetails([t('status.bestWindow'), formatEventRange(bestWindow, timeFormat)])
          }
        />
        <Moon size={48} phase={forecast} />
      </Row>
      <View>
        <SlimTimeline forecast={forecast} />
        <DayAxis hours={[0, 6, 12, 18, 24]} />
      </View>
      <PillButton label={t('spots.openForecast')} onPress={openForecast} />
    </Panel>
  );
}
