import { analyzeTrip, findTripPeriods, type TripAnalysis } from './tripAnalysis';
import type { JournalEntry } from '../journal/journal';

const UNCACHED_TRIPS_PER_CHUNK = 50;

const analysesByEntry = new WeakMap<JournalEntry, TripAnalysis>();

export interface TripAnalyses {
  entries: JournalEntry[];
  /** The analyses of a prefix of `entries`. */
  analyses: TripAnalysis[];
  isComplete: boolean;
}

/**
 * Extends `completedAnalyses` by a bounded amount of astronomy. An entry is analyzed once, and
 * again only after it changes, so a journal that was analyzed before completes in one call.
 */
export function analyzeNextChunk(
  entries: JournalEntry[],
  completedAnalyses: TripAnalysis[] = [],
): TripAnalyses {
  const analyses = completedAnalyses.slice();
  let computedCount = 0;
  for (const entry of entries.slice(analyses.length)) {
    let analysis = analysesByEntry.get(entry);
    if (analysis === undefined) {
      if (computedCount === UNCACHED_TRIPS_PER_CHUNK) {
        break;
      }
      analysis = analyzeTrip(entry, findTripPeriods(entry.trip));
      analysesByEntry.set(entry, analysis);
      computedCount += 1;
    }
    analyses.push(analysis);
  }
  return { entries, analyses, isComplete: analyses.length === entries.length };
}
