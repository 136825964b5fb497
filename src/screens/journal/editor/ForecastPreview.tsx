import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { RowGroup } from '@/components/layout/RowGroup';

import type { TripFormValues } from './tripForm';
import { applyPlaceAndStart, type TripEditorContext } from './tripSubmission';
import { TripMoonRow } from '../TripMoonRow';

export function ForecastPreview({ context }: { context: TripEditorContext }): ReactElement {
  const [place, times] = useWatch<TripFormValues, ['place', 'times']>({ name: ['place', 'times'] });
  return (
    <RowGroup>
      <TripMoonRow trip={applyPlaceAndStart(context, { place, times })} />
    </RowGroup>
  );
}
