import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { Touchable } from '@/components/controls/Touchable';
import { ActionBar } from '@/components/layout/ActionBar';
import { Page } from '@/components/layout/Page';
import { PageScroller } from '@/components/layout/PageScroller';
import { RemovedRecordRedirect } from '@/components/layout/RemovedRecordRedirect';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { AppText } from '@/components/text/AppText';
import { Heading } from '@/components/text/Heading';
import type { JournalEntry } from '@/domain/journal/journal';
import type { DraftPhoto } from '@/domain/journal/records';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectEntry } from '@/store/journal/journalSelectors';

import { TripCatches } from './TripCatches';
import { TripConditions } from './TripConditions';
import { TripHero } from './TripHero';

function TripDetail({ entry }: { entry: JournalEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayoutClass();
  const { trip, photos } = entry;
  const addCatchButton = (
    <PillButton
      isSmall={isTablet}
      icon="plus"
      label={t('catches.add')}
      onPress={() => navigation.navigate('CatchEditor', { tripId: trip.id })}
    />
  );

  function viewPhoto(photo: DraftPhoto): void {
    navigation.navigate('PhotoViewer', { tripId: trip.id, photoId: photo.id });
  }

  return (
    <Page isEdgeToEdge>
      <PageScroller
        hero={
          <TripHero
            entry={entry}
            primaryAction={isTablet && addCatchButton}
            onPhotoPress={viewPhoto}
          />
        }
      >
        <TripCatches entry={entry} />
        <TripConditions trip={trip} />
        {trip.notes ? (
          <>
            <Heading>{t('fields.notes')}</Heading>
            <AppText selectable>{trip.notes}</AppText>
          </>
        ) : null}
        {photos.length > 0 && (
          <>
            <Heading>{t('photos.title')}</Heading>
            <PhotoGrid
              photos={photos}
              renderControl={(photo, index) => (
                <Touchable
                  aria-label={t('photos.numbered', {
                    number: index + 1,
                    totalCount: photos.length,
                  })}
                  style={StyleSheet.absoluteFill}
                  onPress={() => viewPhoto(photo)}
                />
              )}
            />
          </>
        )}
      </PageScroller>
      {!isTablet && <ActionBar>{addCatchButton}</ActionBar>}
    </Page>
  );
}

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>): ReactElement {
  const entry = useAppSelector((state) => selectEntry(state, route.params.tripId));
  return entry ? <TripDetail entry={entry} /> : <RemovedRecordRedirect />;
}
