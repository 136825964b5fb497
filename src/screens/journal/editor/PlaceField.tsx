import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { InputBox } from '@/components/forms/InputBox';
import { PickerBox } from '@/components/forms/PickerBox';
import { AccuracyHint } from '@/components/location/AccuracyHint';
import { PositionFailureNotice } from '@/components/location/PositionFailureNotice';
import { SpotSheet } from '@/components/location/SpotSheet';
import type { SheetOption } from '@/components/overlays/OptionSheet';
import type { Spot } from '@/domain/journal/records';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePositionReader } from '@/hooks/usePositionReader';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectSpot } from '@/store/journal/journalSelectors';

import type { TripFormValues } from './tripForm';

export function PlaceField(): ReactElement {
  const { t } = useTranslation();
  const { ids } = useServices();
  const sheet = useDisclosure();
  const { setValue } = useFormContext<TripFormValues>();
  const { field, fieldState } = useController<TripFormValues, 'place'>({ name: 'place' });
  const { spotId, droppedSpot } = field.value;
  const error = fieldState.error?.message;
  const spot = useAppSelector((state) => selectSpot(state, spotId));
  const { isReading, failure, requestPosition } = usePositionReader((position) =>
    field.onChange({
      spotId: null,
      droppedSpot: { ...position, id: ids.createId(), name: droppedSpot?.name ?? '' },
    }),
  );

  function chooseSpot({ id, waterType }: Spot): void {
    field.onChange({ spotId: id, droppedSpot: null });
    setValue('waterType', waterType);
  }

  const leadingOptions: SheetOption[] = [
    {
      key: 'drop',
      icon: 'map-marker-plus-outline',
      title: t('trip.dropSpot'),
      onSelect: requestPosition,
    },
    {
      key: 'none',
      icon: 'map-marker-off-outline',
      title: t('spots.none'),
      isSelected: spotId === null && droppedSpot === null,
      onSelect: () => field.onChange({ spotId: null, droppedSpot: null }),
    },
  ];
  const placeText = droppedSpot ? t('trip.dropSpot') : (spot?.name ?? t('spots.none'));

  return (
    <>
      <FieldFrame label={t('fields.spotId')}>
        <PickerBox
          label={t('fields.spotId')}
          text={isReading ? t('location.locating') : placeText}
          disabled={isReading}
          onPress={sheet.open}
        />
      </FieldFrame>
      {failure && spot === null && (
        <PositionFailureNotice failure={failure} advice={t('location.advice.trip')} />
      )}
      {droppedSpot && (
        <FieldFrame label={t('trip.spotName')} error={error}>
          <InputBox
            aria-label={t('trip.spotName')}
            placeholder={t('spots.namePlaceholder')}
            autoCapitalize="words"
            value={droppedSpot.name}
            error={error}
            onChangeText={(name) =>
              field.onChange({ spotId: null, droppedSpot: { ...droppedSpot, name } })
            }
          />
          <AccuracyHint position={droppedSpot} />
        </FieldFrame>
      )}
      {sheet.isOpen && (
        <SpotSheet
          title={t('fields.spotId')}
          leadingOptions={leadingOptions}
          selectedSpotId={spotId}
          onSelect={chooseSpot}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
