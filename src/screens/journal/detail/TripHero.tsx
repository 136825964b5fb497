import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHero } from '@/components/journal/DetailHero';
import { ScoreBadge } from '@/components/journal/ScoreBadge';
import { TripPicture } from '@/components/journal/TripPicture';
import { Row } from '@/components/layout/Row';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { AppText } from '@/components/text/AppText';
import { RecordTitle } from '@/components/text/RecordTitle';
import type { JournalEntry } from '@/domain/journal/journal';
import { findCoverPhoto } from '@/domain/journal/photos';
import type { Photo } from '@/domain/journal/records';
import { getTripDate } from '@/domain/journal/trips';
import { useCommand } from '@/hooks/useCommand';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useTripTitle } from '@/hooks/useTripTitle';
import { formatDay } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/formatText';
import { formatTimeZone } from '@/i18n/formatTime';
import { selectTimeZone, selectToday } from '@/store/clock/clockSelectors';
import { deleteTrip } from '@/store/trips/tripThunks';
import { colors } from '@/theme';

import { formatDeleteMessage, formatTripTimes } from './tripText';

interface TripHeroProps {
  entry: JournalEntry;
  primaryAction: ReactNode;
  onPhotoPress: (photo: Photo) => void;
}

export function TripHero({ entry, primaryAction, onPhotoPress }: TripHeroProps): ReactElement {
  const { t } = useTranslation();
  const { trip } = entry;
  const navigation = useNavigation();
  const runCommand = useCommand();
  const deleteDialog = useDisclosure();
  const title = useTripTitle(trip);
  const timeFormat = useTimeFormat(trip.timeZone);
  const today = useAppSelector(selectToday);
  const deviceTimeZone = useAppSelector(selectTimeZone);
  const coverPhoto = findCoverPhoto(entry);

  return (
    <DetailHero
      picture={<TripPicture trip={trip} photo={coverPhoto} />}
      clearHeight={coverPhoto ? 96 : 44}
      primaryAction={primaryAction}
      editLabel={t('trip.edit')}
      deleteLabel={t('trip.delete')}
      onEdit={() => navigation.navigate('TripEditor', { tripId: trip.id })}
      onDelete={deleteDialog.open}
      onPicturePress={coverPhoto ? () => onPhotoPress(coverPhoto) : undefined}
    >
      <Row isSpread>
        <RecordTitle>{title}</RecordTitle>
        <ScoreBadge score={trip.biteScore} />
      </Row>
      <AppText variant="detail" color={colors.foreground}>
        {joinDetails([
          formatDay(getTripDate(trip), today),
          formatTripTimes(trip, timeFormat),
          trip.timeZone !== deviceTimeZone &&
            formatTimeZone(trip.timeZone, Date.parse(trip.startAt)),
          t(`waterTypes.${trip.waterType}`),
        ])}
      </AppText>
      {deleteDialog.isOpen && (
        <ConfirmDialog
          title={t('trip.deleteTitle')}
          message={formatDeleteMessage(entry)}
          confirmLabel={t('actions.delete')}
          onConfirm={() => runCommand(deleteTrip(trip.id))}
          onClose={deleteDialog.close}
        />
      )}
    </DetailHero>
  );
}
