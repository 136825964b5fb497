import pTimeout, { TimeoutError } from 'p-timeout';

import { MS_PER_SECOND } from '@/domain/time/durations';
import type { LocationService, Position } from '@/services/location';

const POSITION_TIMEOUT_MS = 10 * MS_PER_SECOND;

export type PositionFailure = 'denied' | 'servicesOff' | 'timeout' | 'unavailable';
export type PositionResult =
  { ok: true; position: Position } | { ok: false; failure: PositionFailure };

export interface PositionRequest {
  /** True only when a tap caused the read. */
  canPrompt: boolean;
}

export async function readPosition(
  location: LocationService,
  { canPrompt }: PositionRequest,
): Promise<PositionResult> {
  try {
    if (!(await location.hasServicesEnabled())) {
      return { ok: false, failure: 'servicesOff' };
    }
    if (!(await (canPrompt ? location.requestPermission() : location.hasPermission()))) {
      return { ok: false, failure: 'denied' };
    }
    const position = await pTimeout(location.readPosition(), { milliseconds: POSITION_TIMEOUT_MS });
    return { ok: true, position };
  } catch (error) {
    return { ok: false, failure: error instanceof TimeoutError ? 'timeout' : 'unavailable' };
  }
}
