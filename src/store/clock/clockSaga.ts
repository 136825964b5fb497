import type { SagaIterator } from 'redux-saga';
import { delay, put, takeLatest } from 'redux-saga/effects';

import { MS_PER_MINUTE } from '@/domain/time/durations';
import type { Clock } from '@/services/system';

import { clockTicked, readClock } from './clockSlice';
import { foregroundChanged } from '../device/deviceSlice';

function* tickEachMinute(
  clock: Clock,
  { payload: isForeground }: ReturnType<typeof foregroundChanged>,
): SagaIterator {
  while (isForeground) {
    yield put(clockTicked(readClock(clock)));
    yield delay(MS_PER_MINUTE - (clock.getNowMs() % MS_PER_MINUTE));
  }
}

/** Ticks on entering the foreground and at each minute boundary. Leaving it cancels the loop. */
export function* watchClock(clock: Clock): SagaIterator {
  yield takeLatest(foregroundChanged.match, tickEachMinute, clock);
}
