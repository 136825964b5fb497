import { useState } from 'react';

import type { Position } from '@/services/location';
import { type PositionFailure, readPosition } from '@/store/location/readPosition';

import { useServices } from './useServices';

interface PositionReader {
  isReading: boolean;
  failure: PositionFailure | null;
  requestPosition: () => Promise<void>;
}

/** Reads the position for a form, without changing the active location. */
export function usePositionReader(onPosition: (position: Position) => void): PositionReader {
  const { location } = useServices();
  const [isReading, setIsReading] = useState(false);
  const [failure, setFailure] = useState<PositionFailure | null>(null);

  async function requestPosition(): Promise<void> {
    setIsReading(true);
    setFailure(null);
    const result = await readPosition(location, { canPrompt: true });
    setIsReading(false);
    if (result.ok) {
      onPosition(result.position);
    } else {
      setFailure(result.failure);
    }
  }

  return { isReading, failure, requestPosition };
}
