import type { Coordinates } from '@/domain/geo/coordinates';

import { selectIsManualLocation, selectLastCoordinates } from './locationSelectors';
import { activeSpotChanged, positionRequested, positionRequestEnded } from './locationSlice';
import { type PositionRequest, type PositionResult, readPosition } from './readPosition';
import type { AppThunk } from '../AppThunk';
import { saveSettings } from '../journal/journalThunks';

/** Reads the position once and saves it. A failed read keeps the last saved coordinates. */
function locateDevice(request: PositionRequest): AppThunk<Promise<PositionResult>> {
  return async (dispatch, getState, { services }) => {
    const requestId = services.ids.createId();
    dispatch(positionRequested({ requestId, nowMs: services.clock.getNowMs() }));
    const result = await readPosition(services.location, request);
    const state = getState();
    if (state.location.requestId !== requestId) {
      return result;
    }

    // An automatic read that fails is reported only to someone who relies on the position.
    const reliesOnDevice = selectLastCoordinates(state) !== null && !selectIsManualLocation(state);
    const shouldReport = !result.ok && (request.canPrompt || reliesOnDevice);
    dispatch(positionRequestEnded(shouldReport ? result.failure : null));
    if (result.ok) {
      const { lat, lon } = result.position;
      await dispatch(saveSettings({ lastLat: lat, lastLon: lon, lastLocationSource: 'device' }));
    }
    return result;
  };
}

/** Never prompts and never rejects: if the position cannot be saved, the last one stays in use. */
export function refreshPosition(): AppThunk {
  return async (dispatch) => {
    await Promise.allSettled([dispatch(locateDevice({ canPrompt: false }))]);
  };
}

export function chooseCurrentPosition(): AppThunk {
  return async (dispatch) => {
    dispatch(activeSpotChanged(null));
    await dispatch(locateDevice({ canPrompt: true }));
  };
}

/** Saves the location that the app opens on, and switches to it. `null` is the current position. */
export function saveDefaultLocation(defaultSpotId: string | null): AppThunk {
  return async (dispatch) => {
    await dispatch(saveSettings({ defaultSpotId }));
    if (defaultSpotId === null) {
      await dispatch(chooseCurrentPosition());
    } else {
      dispatch(activeSpotChanged(defaultSpotId));
    }
  };
}

export function chooseCoordinates({ lat, lon }: Coordinates): AppThunk {
  return async (dispatch) => {
    dispatch(positionRequestEnded(null));
    await dispatch(saveSettings({ lastLat: lat, lastLon: lon, lastLocationSource: 'manual' }));
    dispatch(activeSpotChanged(null));
  };
}
