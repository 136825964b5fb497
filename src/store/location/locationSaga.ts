import type { SagaIterator } from 'redux-saga';
import { call, select, takeEvery } from 'redux-saga/effects';

import { MS_PER_HOUR } from '@/domain/time/durations';
import type { Clock } from '@/services/system';

import { selectIsManualLocation } from './locationSelectors';
import { refreshPosition } from './locationThunks';
import type { AppDispatch } from '../AppThunk';
import { foregroundChanged } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';

const MAX_POSITION_AGE_MS = MS_PER_HOUR;

function* refreshStalePosition(
  clock: Clock,
  dispatch: AppDispatch,
  { payload: isForeground }: ReturnType<typeof foregroundChanged>,
): SagaIterator {
  const state: RootState = yield select();
  const { lastRequestAtMs } = state.location;
  const isStale =
    lastRequestAtMs !== null && clock.getNowMs() - lastRequestAtMs > MAX_POSITION_AGE_MS;
  if (isForeground && isStale && !selectIsManualLocation(state)) {
    yield call(() => dispatch(refreshPosition()));
  }
}

export function* watchPosition(clock: Clock, dispatch: AppDispatch): SagaIterator {
  yield takeEvery(foregroundChanged.match, refreshStalePosition, clock, dispatch);
}
