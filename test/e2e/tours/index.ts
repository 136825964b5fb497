import { visitCatches, visitRecords } from './catches';
import { visitForecast, visitForecastEdgeCases, visitLaunchStates } from './forecast';
import { visitEditorFailures, visitJournal, visitTripEditor } from './journal';
import { visitEmptyStates, visitLargeJournal, visitLongNames } from './journalSizes';
import { visitSettings } from './settings';
import { visitSpots } from './spots';

export const ANIMATION_DURATION_MS = 900;

/** Each tour walks through some of the app's states, and calls `inspectState` in every one. */
export const TOURS = {
  'launch states': visitLaunchStates,
  'the forecast and calendar': visitForecast,
  'forecast edge cases': visitForecastEdgeCases,
  'the journal': visitJournal,
  'the trip editor': visitTripEditor,
  'editor failures': visitEditorFailures,
  catches: visitCatches,
  'records and insights': visitRecords,
  spots: visitSpots,
  'settings and backup': visitSettings,
  'empty states': visitEmptyStates,
  'long names': visitLongNames,
  'a large journal': visitLargeJournal,
};
