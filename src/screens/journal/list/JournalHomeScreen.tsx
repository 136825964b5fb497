import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from '@/components/feedback/StatusView';
import { Page } from '@/components/layout/Page';
import { RoundLandscape } from '@/components/sky/RoundLandscape';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectHasTrips } from '@/store/journal/journalSelectors';

import { JournalList } from './JournalList';

/** The list on a phone. On a tablet the list has its own pane, and this is the empty detail pane. */
export function JournalHomeScreen({ navigation }: ScreenProps<'JournalHome'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayoutClass();
  const state = useAppSelector(selectHasTrips) ? 'noSelection' : 'noTripsDetail';
  if (!isTablet) {
    return (
      <JournalList
        onOpen={({ name, params }) => navigation.dispatch(CommonActions.navigate(name, params))}
      />
    );
  }
  return (
    <Page>
      <StatusView
        illustration={<RoundLandscape skyPhase="night" />}
        title={t(`journal.${state}.title`)}
        message={t(`journal.${state}.message`)}
      />
    </Page>
  );
}
