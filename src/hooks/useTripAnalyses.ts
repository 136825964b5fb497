import { useEffect, useMemo, useState } from 'react';

import { analyzeNextChunk, type TripAnalyses } from '@/domain/insights/analysisCache';
import { selectEntries } from '@/store/journal/journalSelectors';

import { useAppSelector } from './useStore';

/** Analyzes the journal one chunk per turn of the event loop, so that the screen stays responsive. */
export function useTripAnalyses(): TripAnalyses {
  const entries = useAppSelector(selectEntries);
  const firstResult = useMemo(() => analyzeNextChunk(entries), [entries]);
  const [laterResult, setLaterResult] = useState<TripAnalyses | null>(null);
  const result = laterResult?.entries === entries ? laterResult : firstResult;

  useEffect(() => {
    if (result.isComplete) {
      return;
    }
    const timer = setTimeout(() => setLaterResult(analyzeNextChunk(entries, result.analyses)), 0);
    return () => clearTimeout(timer);
  }, [entries, result]);

  return result;
}
