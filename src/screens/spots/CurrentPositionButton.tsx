import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/controls/PillButton';
import { type CoordinateTexts, fillCoordinateFields } from '@/components/forms/CoordinateFields';
import { AccuracyHint } from '@/components/location/AccuracyHint';
import { PositionFailureNotice } from '@/components/location/PositionFailureNotice';
import { usePositionReader } from '@/hooks/usePositionReader';
import type { Position } from '@/services/location';

/** Fills the form's coordinates from the device, and shows how accurate they are. */
export function CurrentPositionButton(): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<CoordinateTexts>();
  const [lastPosition, setLastPosition] = useState<Position | null>(null);
  const { isReading, failure, requestPosition } = usePositionReader((position) => {
    fillCoordinateFields(setValue, position);
    setLastPosition(position);
  });
  return (
    <>
      <PillButton
        isSmall
        tone="outlined"
        icon="crosshairs-gps"
        label={t('spots.useCurrentPosition')}
        isBusy={isReading}
        onPress={requestPosition}
      />
      {failure ? (
        <PositionFailureNotice failure={failure} advice={t('location.advice.spot')} />
      ) : (
        lastPosition && <AccuracyHint position={lastPosition} />
      )}
    </>
  );
}
