import compact from 'lodash/compact';
import { type SetStateAction, useMemo, useState } from 'react';

import type { Size } from '@/domain/geo/geometry';
import { fitCamera, type MapCamera, panCamera } from '@/domain/geo/mapCamera';
import { useAppSelector } from '@/hooks/useStore';
import { selectSpots } from '@/store/journal/journalSelectors';
import { selectLastCoordinates } from '@/store/location/locationSelectors';

// Room for the outermost pins, their captions and the map's buttons.
const FIT_MARGINS: Size = { width: 230, height: 150 };
const MIN_FIT_LENGTH = 80;

/** The camera fits all spots between the insets, until the user moves it. */
export function useFittedCamera(
  { width, height }: Size,
  topInset: number,
  bottomInset: number,
): [MapCamera, (update: SetStateAction<MapCamera>) => void] {
  const spots = useAppSelector(selectSpots);
  const lastCoordinates = useAppSelector(selectLastCoordinates);
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);

  const fittedCamera = useMemo(() => {
    const centeredCamera = fitCamera(spots.length > 0 ? spots : compact([lastCoordinates]), {
      width: Math.max(MIN_FIT_LENGTH, width - FIT_MARGINS.width),
      height: Math.max(MIN_FIT_LENGTH, height - topInset - bottomInset - FIT_MARGINS.height),
    });
    return panCamera(centeredCamera, { x: 0, y: (topInset - bottomInset) / 2 });
  }, [spots, lastCoordinates, width, height, topInset, bottomInset]);

  function changeCamera(update: SetStateAction<MapCamera>): void {
    setMovedCamera((current) =>
      typeof update === 'function' ? update(current ?? fittedCamera) : update,
    );
  }

  return [movedCamera ?? fittedCamera, changeCamera];
}
