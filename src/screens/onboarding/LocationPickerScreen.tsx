import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import { SearchBox } from '@/components/controls/SearchBox';
import {
  CoordinateFields,
  createCoordinateTexts,
  fillCoordinateFields,
} from '@/components/forms/CoordinateFields';
import { Editor } from '@/components/forms/Editor';
import { FieldHint } from '@/components/forms/FieldFrame';
import { coordinateFieldsSchema } from '@/components/forms/fieldSchemas';
import { CoordinateMap } from '@/components/location/CoordinateMap';
import { PlaceResults } from '@/components/location/PlaceResults';
import type { Coordinates } from '@/domain/geo/coordinates';
import { useAppDispatch } from '@/hooks/useStore';
import { chooseCoordinates } from '@/store/location/locationThunks';

// The title bar, search box, coordinate fields and button, with the system bars.
const SURROUNDING_HEIGHT = 400;
const MIN_MAP_HEIGHT = 240;

export function LocationPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const form = useForm({
    resolver: zodResolver(coordinateFieldsSchema),
    defaultValues: createCoordinateTexts(null),
  });

  function pickResult(coordinates: Coordinates): void {
    fillCoordinateFields(form.setValue, coordinates);
    setQuery('');
    Keyboard.dismiss();
  }

  return (
    <Editor
      form={form}
      title={t('location.choosePlace')}
      saveLabel={t('location.useThisPlace')}
      confirmExit="never"
      onSave={(coordinates) => dispatch(chooseCoordinates(coordinates))}
    >
      <SearchBox placeholder={t('search.placeholder')} query={query} onChange={setQuery} />
      {query.trim() === '' ? (
        <>
          <CoordinateMap height={Math.max(MIN_MAP_HEIGHT, height - SURROUNDING_HEIGHT)} />
          <FieldHint icon="gesture-tap" text={t('location.pickerHint')} />
        </>
      ) : (
        <PlaceResults query={query.trim()} onSpotSelect={pickResult} onPlaceSelect={pickResult} />
      )}
      <CoordinateFields />
    </Editor>
  );
}
