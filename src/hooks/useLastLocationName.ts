import { useTranslation } from 'react-i18next';

import { formatCoordinatesTitle } from '@/i18n/formatCoordinates';
import { selectIsManualLocation, selectLastCoordinates } from '@/store/location/locationSelectors';

import { useAppSelector } from './useStore';

/** Returns the title of the location that is active when no spot is. */
export function useLastLocationName(): string {
  const { t } = useTranslation();
  const coordinates = useAppSelector(selectLastCoordinates);
  const isManualLocation = useAppSelector(selectIsManualLocation);
  return isManualLocation && coordinates
    ? formatCoordinatesTitle(coordinates)
    : t('location.current');
}
