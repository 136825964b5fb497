import times from 'lodash/times';

import { WATER_TYPES } from '@/domain/journal/choices';
import type { Spot } from '@/domain/journal/records';
import { toIsoString } from '@/domain/time/durations';
import { addDays, getLocalDate } from '@/domain/time/localDate';
import { en } from '@/i18n/en';

import { createRandom } from './random';
import { generateEntry, SAMPLE_TIME_ZONE } from './sampleEntry';
import type { SampleRecords } from './seedJournal';
import { SAMPLE_SPECIES } from './species';

const CATCHES_PER_TRIP = 10;
const NAME_PREFIXES = ['Cedar', 'Heron', 'Granite', 'Otter', 'Birch', 'Loon', 'Mill', 'Rivière'];
const NAME_SUFFIXES = ['Point', 'Cove', 'Narrows', 'Flats', 'Reef', 'Bend'];

interface LargeJournalOptions {
  tripCount: number;
  spotCount: number;
  seed: number;
  nowMs: number;
}

/** Generates one trip a day, each with ten catches, going back from `nowMs`. */
export function generateLargeJournal({
  tripCount,
  spotCount,
  seed,
  nowMs,
}: LargeJournalOptions): SampleRecords {
  const random = createRandom(seed);
  const today = getLocalDate(nowMs, SAMPLE_TIME_ZONE);
  const speciesNames = new Set(Object.values(en.commonSpecies).flat());
  const species = [...speciesNames].map((name) => ({ ...random.pickItem(SAMPLE_SPECIES), name }));
  const spots = times(spotCount, (index): Spot => ({
    id: random.createId(),
    name: `${random.pickItem(NAME_PREFIXES)} ${random.pickItem(NAME_SUFFIXES)} ${index + 1}`,
    lat: random.getNumber(42, 46),
    lon: random.getNumber(-76, -70),
    waterType: random.pickItem(WATER_TYPES),
    notes: null,
    isFavorite: random.getBoolean(0.05),
    createdAt: toIsoString(nowMs),
    updatedAt: toIsoString(nowMs),
  }));
  const entries = times(tripCount, (index) =>
    generateEntry(
      {
        spot: random.pickItem(spots),
        date: addDays(today, -2 - index),
        catchCount: CATCHES_PER_TRIP,
        species,
      },
      random,
    ),
  );
  return { spots, entries };
}
