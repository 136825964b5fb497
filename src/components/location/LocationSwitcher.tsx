import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCommand } from '@/hooks/useCommand';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useLastLocationName } from '@/hooks/useLastLocationName';
import { useLayoutClass } from '@/hooks/useLayoutClass';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { joinPhrases } from '@/i18n/formatText';
import {
  selectActiveSpot,
  selectIsManualLocation,
  selectIsReadingPosition,
} from '@/store/location/locationSelectors';
import { activeSpotChanged } from '@/store/location/locationSlice';
import { chooseCurrentPosition } from '@/store/location/locationThunks';

import { SpotSheet } from './SpotSheet';
import { type ControlTone, PillButton } from '../controls/PillButton';
import type { SheetOption } from '../overlays/OptionSheet';

export function LocationSwitcher({ tone }: { tone: ControlTone }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runCommand = useCommand();
  const { isCompact, hasLargeText } = useLayoutClass();
  const sheet = useDisclosure();
  const lastLocationName = useLastLocationName();
  const activeSpot = useAppSelector(selectActiveSpot);
  const locationName = activeSpot?.name ?? lastLocationName;
  const isManualLocation = useAppSelector(selectIsManualLocation);
  const isReadingPosition = useAppSelector(selectIsReadingPosition);

  const isTitledByCoordinates = activeSpot === null && isManualLocation;

  const leadingOptions: SheetOption[] = [
    {
      key: 'current',
      icon: 'crosshairs-gps',
      title: t('location.current'),
      isSelected: activeSpot === null && !isManualLocation,
      onSelect: () => runCommand(chooseCurrentPosition()),
    },
    {
      key: 'picker',
      icon: 'map-search-outline',
      title: t('location.choosePlace'),
      detail: t('location.choosePlaceDetail'),
      onSelect: () => navigation.navigate('LocationPicker'),
    },
  ];

  return (
    <>
      <PillButton
        isSmall
        tone={tone}
        icon={isCompact || isTitledByCoordinates ? undefined : 'map-marker'}
        trailingIcon="chevron-down"
        label={isReadingPosition && activeSpot === null ? t('location.locating') : locationName}
        aria-label={joinPhrases([t('location.switcherTitle'), locationName])}
        maxLineCount={hasLargeText ? undefined : 1}
        style={styles.button}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <SpotSheet
          title={t('location.switcherTitle')}
          leadingOptions={leadingOptions}
          selectedSpotId={activeSpot?.id}
          onSelect={(spot) => dispatch(activeSpotChanged(spot.id))}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, paddingHorizontal: 10, gap: 4 },
});
