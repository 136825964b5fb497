import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { CoreServices } from '@/services/Services';
import type { JournalRepository } from '@/storage/journalRepository';

import type { RootState } from './rootReducer';

export interface ThunkContext {
  services: CoreServices;
  repository: JournalRepository;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
