import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHero } from '@/components/journal/DetailHero';
import { Row } from '@/components/layout/Row';
import { Landscape } from '@/components/sky/Landscape';
import { AppText } from '@/components/text/AppText';
import { RecordTitle } from '@/components/text/RecordTitle';
import { getSkyPhase } from '@/domain/forecast/skyLight';
import type { Spot } from '@/domain/journal/records';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import { formatCoordinates } from '@/i18n/formatCoordinates';
import { joinDetails } from '@/i18n/formatText';
import { selectNowMs } from '@/store/clock/clockSelectors';
import { colors } from '@/theme';

import { SpotDeletion } from './SpotDeletion';
import { FavoriteButton } from '../FavoriteButton';

export function SpotHero({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDisclosure();
  const skyPhase = getSkyPhase(useAppSelector(selectNowMs), spot);
  return (
    <DetailHero
      picture={<Landscape skyPhase={skyPhase} seed={spot.id} />}
      clearHeight={44}
      editLabel={t('spots.edit')}
      deleteLabel={t('spots.delete')}
      onEdit={() => navigation.navigate('SpotEditor', { spotId: spot.id })}
      onDelete={deletion.open}
    >
      <Row isSpread>
        <RecordTitle>{spot.name}</RecordTitle>
        <FavoriteButton spot={spot} />
      </Row>
      <AppText selectable variant="detail" color={colors.foreground}>
        {joinDetails([t(`waterTypes.${spot.waterType}`), formatCoordinates(spot)])}
      </AppText>
      {deletion.isOpen && <SpotDeletion spot={spot} onClose={deletion.close} />}
    </DetailHero>
  );
}
