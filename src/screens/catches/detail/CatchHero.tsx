import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { DetailHero } from '@/components/journal/DetailHero';
import { Row } from '@/components/layout/Row';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { Landscape } from '@/components/sky/Landscape';
import { AppText } from '@/components/text/AppText';
import { Badge } from '@/components/text/Badge';
import { RecordTitle } from '@/components/text/RecordTitle';
import { getSkyPhase } from '@/domain/forecast/skyLight';
import type { JournalEntry } from '@/domain/journal/journal';
import { getNameKey } from '@/domain/journal/names';
import { RECORD_MEASURES } from '@/domain/journal/personalBests';
import { findCatchPhoto } from '@/domain/journal/photos';
import type { CatchRecord } from '@/domain/journal/records';
import { getLocalDate } from '@/domain/time/localDate';
import { useCommand } from '@/hooks/useCommand';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatDay } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/formatText';
import { formatClockTime } from '@/i18n/formatTime';
import { selectPersonalBest } from '@/store/catches/catchSelectors';
import { deleteCatch } from '@/store/catches/catchThunks';
import { selectToday } from '@/store/clock/clockSelectors';
import { colors } from '@/theme';

const PHOTO_HEIGHT_FRACTION = 0.2;

export interface CatchProps {
  entry: JournalEntry;
  catchRecord: CatchRecord;
}

export function CatchHero({ entry, catchRecord }: CatchProps): ReactElement {
  const { t } = useTranslation();
  const { id: catchId, tripId, species } = catchRecord;
  const navigation = useNavigation();
  const runCommand = useCommand();
  const deleteDialog = useDisclosure();
  const { height } = useWindowDimensions();
  const timeFormat = useTimeFormat(entry.trip.timeZone);
  const today = useAppSelector(selectToday);
  const personalBest = useAppSelector((state) => selectPersonalBest(state, getNameKey(species)));
  const recordMeasures = RECORD_MEASURES.filter(
    (measure) => personalBest?.recordCatches[measure]?.id === catchId,
  );
  const photo = findCatchPhoto(entry, catchRecord);
  const timeMs = Date.parse(catchRecord.caughtAt);

  return (
    <DetailHero
      picture={
        photo ? (
          <PhotoImage photo={photo} />
        ) : (
          <Landscape skyPhase={getSkyPhase(timeMs, entry.trip)} seed={tripId} />
        )
      }
      clearHeight={photo ? height * PHOTO_HEIGHT_FRACTION : 56}
      editLabel={t('catches.edit')}
      deleteLabel={t('catches.delete')}
      onEdit={() => navigation.navigate('CatchEditor', { tripId, catchId })}
      onDelete={deleteDialog.open}
      onPicturePress={
        photo ? () => navigation.navigate('PhotoViewer', { tripId, photoId: photo.id }) : undefined
      }
    >
      <Row canWrap gap="xs">
        {recordMeasures.map((measure) => (
          <Badge
            key={measure}
            icon="trophy"
            label={t(`bests.measures.${measure}`)}
            color={colors.trophy}
          />
        ))}
        {catchRecord.released ? (
          <Badge label={t('fields.released')} color={colors.live} />
        ) : (
          <Badge label={t('catches.kept')} color={colors.foregroundSecondary} />
        )}
      </Row>
      <RecordTitle>{personalBest?.name ?? species}</RecordTitle>
      <AppText variant="detail" color={colors.foreground}>
        {joinDetails([
          formatDay(getLocalDate(timeMs, entry.trip.timeZone), today),
          formatClockTime(timeMs, timeFormat),
          catchRecord.technique,
        ])}
      </AppText>
      {deleteDialog.isOpen && (
        <ConfirmDialog
          title={t('catches.deleteTitle')}
          message={photo ? t('catches.deleteWithPhoto') : t('editor.cannotUndo')}
          confirmLabel={t('actions.delete')}
          onConfirm={() => runCommand(deleteCatch(catchRecord))}
          onClose={deleteDialog.close}
        />
      )}
    </DetailHero>
  );
}
