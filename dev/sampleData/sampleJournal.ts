import maxBy from 'lodash/maxBy';
import times from 'lodash/times';

import { getSkyPhase } from '@/domain/forecast/skyLight';
import type { JournalEntry } from '@/domain/journal/journal';
import type { Spot } from '@/domain/journal/records';
import { MS_PER_DAY, toIsoString } from '@/domain/time/durations';
import { addDays, getLocalDate } from '@/domain/time/localDate';
import type { FileStore } from '@/services/persistence';
import type { Services } from '@/services/Services';
import { createPhotoPath } from '@/storage/photoFiles';

import { drawFish } from './drawFish';
import { drawScene } from './drawScene';
import { createRandom, type Random } from './random';
import { generateEntry, SAMPLE_TIME_ZONE } from './sampleEntry';
import type { SampleRecords } from './seedJournal';
import { SAMPLE_SPECIES } from './species';

const TRIP_COUNT = 36;
const SEED = 11;

const SPOT_FIELDS: Omit<Spot, 'id' | 'createdAt' | 'updatedAt'>[] = [
  {
    name: 'Malletts Bay',
    lat: 44.567,
    lon: -73.225,
    waterType: 'lake',
    isFavorite: true,
    notes: 'Weed edge in 8 to 12 feet. The ramp fills by seven on weekends.',
  },
  {
    name: 'Winooski Mouth',
    lat: 44.525,
    lon: -73.285,
    waterType: 'river',
    isFavorite: true,
    notes: null,
  },
  {
    name: 'Lamoille Bend',
    lat: 44.628,
    lon: -73.16,
    waterType: 'river',
    isFavorite: false,
    notes: null,
  },
  {
    name: 'Shelburne Pond',
    lat: 44.385,
    lon: -73.162,
    waterType: 'pond',
    isFavorite: false,
    notes: null,
  },
];

function addPhotos(entry: JournalEntry, documentFiles: FileStore, random: Random): void {
  const { trip } = entry;

  function addPhoto(svg: string): string {
    const photo = {
      id: random.createId(),
      tripId: trip.id,
      localUri: createPhotoPath(random),
      width: 1200,
      height: 900,
      takenAt: trip.startAt,
    };
    documentFiles.appendText(photo.localUri, svg);
    entry.photos.push(photo);
    return photo.id;
  }

  if (random.getBoolean(0.55)) {
    addPhoto(drawScene(getSkyPhase(Date.parse(trip.startAt), trip), random));
  }
  for (const species of SAMPLE_SPECIES) {
    const heaviestCatch = maxBy(
      entry.catches.filter((catchRecord) => catchRecord.species === species.name),
      'weightKg',
    );
    if (heaviestCatch?.weightKg && heaviestCatch.weightKg > 1.3 * species.typicalWeightKg) {
      heaviestCatch.photoId = addPhoto(drawFish(species, random));
    }
  }
}

/** Generates two seasons that end just before the clock's date, and writes their photo files. */
export function createSampleJournal({
  clock,
  documentFiles,
}: Pick<Services, 'clock' | 'documentFiles'>): SampleRecords {
  const random = createRandom(SEED);
  const today = getLocalDate(clock.getNowMs(), SAMPLE_TIME_ZONE);
  const createdAt = toIsoString(clock.getNowMs() - 730 * MS_PER_DAY);
  const spots = SPOT_FIELDS.map((fields) => ({
    id: random.createId(),
    ...fields,
    createdAt,
    updatedAt: createdAt,
  }));

  const entries = times(TRIP_COUNT, (index) => {
    const offSeasonDayCount = index < TRIP_COUNT / 2 ? 0 : 200;
    const date = addDays(today, -(2 + index * 9 + random.getInteger(0, 3) + offSeasonDayCount));
    const catchCount = index === 0 ? 4 : random.getInteger(0, 5);
    return generateEntry(
      { spot: random.pickItem(spots), date, catchCount, species: SAMPLE_SPECIES },
      random,
    );
  });
  entries.forEach((entry) => addPhotos(entry, documentFiles, random));
  return { spots, entries };
}
