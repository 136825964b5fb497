import type { ComponentType, ReactElement, SetStateAction } from 'react';

import type { Coordinates } from '@/domain/geo/coordinates';
import type { Size } from '@/domain/geo/geometry';
import type { MapCamera } from '@/domain/geo/mapCamera';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  valueMs: number;
  timeZone: string;
  is24Hour: boolean;
  onChange: (timeMs: number) => void;
  onDismiss: () => void;
}

export interface DateTimePickerService {
  /**
   * When true, `Picker` opens a system dialog and calls `onChange` once, on confirmation.
   * When false, it draws inline and calls `onChange` on every adjustment.
   */
  hasOwnDialog: boolean;
  Picker: ComponentType<DateTimePickerProps>;
}

export interface MapMarker extends Coordinates {
  key: string;
  /** Drawn with its center on the coordinates. */
  element: ReactElement;
}

/** The props of both the tile map and the grid map. */
export interface MapSurfaceProps {
  camera: MapCamera;
  viewport: Size;
  markers: MapMarker[];
  /** The height of whatever covers the map's bottom edge. */
  bottomInset: number;
  /** Takes an updater too, because several gesture events can arrive between two renders. */
  onCameraChange: (update: SetStateAction<MapCamera>) => void;
  onPress: (coordinates: Coordinates) => void;
  onLongPress: (coordinates: Coordinates) => void;
}

export interface TileMapProps extends MapSurfaceProps {
  onStyleLoad: () => void;
}
