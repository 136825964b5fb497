import { type ComponentProps, type ReactElement, type Ref, useImperativeHandle } from 'react';

import { SpotsMap } from '@/components/map/SpotsMap';
import type { Coordinates } from '@/domain/geo/coordinates';
import { focusCamera } from '@/domain/geo/mapCamera';

import { useFittedCamera } from './useFittedCamera';

export interface OverviewMapHandle {
  centerOn: (coordinates: Coordinates) => void;
}

type OverviewMapProps = Omit<ComponentProps<typeof SpotsMap>, 'camera' | 'onCameraChange'> & {
  ref: Ref<OverviewMapHandle>;
};

/** Owns the camera, so that a pan renders the map and nothing around it. */
export function OverviewMap({ ref, ...mapProps }: OverviewMapProps): ReactElement {
  const [camera, changeCamera] = useFittedCamera(
    mapProps.viewport,
    mapProps.topInset,
    mapProps.bottomInset,
  );
  useImperativeHandle(ref, () => ({
    centerOn: (coordinates) => changeCamera(({ zoom }) => focusCamera(coordinates, zoom)),
  }));
  return <SpotsMap {...mapProps} camera={camera} onCameraChange={changeCamera} />;
}
