import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import orderBy from 'lodash/orderBy';

import {
  selectNewRecord,
  selectPersonalBest,
  selectPersonalBests,
} from '@/store/catches/catchSelectors';
import { deleteCatch, renameSpecies, saveCatch } from '@/store/catches/catchThunks';
import { selectEntries } from '@/store/journal/journalSelectors';
import { deleteTrip } from '@/store/trips/tripThunks';

import { buildCatch, buildEntry, buildTrip } from '../support/builders';
import { createInstallation, createLoadedStore } from '../support/installation';

const createStore = async (...entries) => createLoadedStore(await createInstallation({ entries }));
const putCatch = (catchRecord, newTrip = null) => saveCatch({ catchRecord, photo: null, newTrip });
const getBestWeight = (store, speciesKey) =>
  selectPersonalBest(store.getState(), speciesKey)?.recordCatches.weightKg.weightKg;

it("updates both species when a catch's species changes", async () => {
  const entry = buildEntry({
    catches: [{ weightKg: 3 }, { weightKg: 2 }, { species: 'Pike', weightKg: 1 }],
  });
  const store = await createStore(entry);

  await store.dispatch(putCatch({ ...entry.catches[0], species: 'Pike' }));

  expect([getBestWeight(store, 'bass'), getBestWeight(store, 'pike')]).toEqual([2, 3]);
});

it('restores the earlier record when a trip is deleted', async () => {
  const recordEntry = buildEntry({ catches: [{ weightKg: 3 }] });
  const store = await createStore(buildEntry({ catches: [{ weightKg: 2 }] }), recordEntry);

  await store.dispatch(deleteTrip(recordEntry.trip.id));

  expect(getBestWeight(store, 'bass')).toBe(2);
});

it('does not recompute a species that a save leaves alone', async () => {
  const entry = buildEntry({ catches: [{ species: 'Pike', weightKg: 1 }] });
  const store = await createStore(entry);
  const previousBest = selectPersonalBest(store.getState(), 'pike');

  await store.dispatch(putCatch(buildCatch({ tripId: entry.trip.id, weightKg: 2 })));

  expect(selectPersonalBest(store.getState(), 'pike')).toBe(previousBest);
});

it('withdraws the banner when its catch is deleted', async () => {
  const entry = buildEntry();
  const store = await createStore(entry);
  const catchRecord = buildCatch({ tripId: entry.trip.id, weightKg: 2 });
  await store.dispatch(putCatch(catchRecord));

  await store.dispatch(deleteCatch(catchRecord));

  expect(selectNewRecord(store.getState())).toBeNull();
});

describe('after any sequence of commands', () => {
  const listCatches = (state) => selectEntries(state).flatMap((entry) => entry.catches);

  function createCommand({ type, targetIndex, fields }, state) {
    const entries = selectEntries(state);
    const tripId = entries[targetIndex % entries.length]?.trip.id;
    const target = listCatches(state)[targetIndex % listCatches(state).length];
    if (type === 'startTrip' || target === undefined) {
      const trip = buildTrip();
      return putCatch(buildCatch({ ...fields, tripId: trip.id }), trip);
    }
    return {
      add: putCatch(buildCatch({ ...fields, tripId })),
      edit: putCatch({ ...target, ...fields }),
      delete: deleteCatch(target),
      deleteTrip: deleteTrip(tripId),
      rename: renameSpecies(target.species.toLowerCase(), fields.species),
    }[type];
  }

  function recomputeRecords(state) {
    const findBestId = (catches, measure) =>
      orderBy(
        catches.filter((catchRecord) => catchRecord[measure] > 0),
        [measure, 'caughtAt', 'tripId'],
        ['desc', 'asc', 'asc'],
      )[0]?.id;
    const catchesBySpecies = groupBy(listCatches(state), ({ species }) => species.toLowerCase());
    return mapValues(catchesBySpecies, (catches) => [
      catches.length,
      findBestId(catches, 'weightKg'),
      findBestId(catches, 'lengthCm'),
    ]);
  }

  function readRecords(state) {
    const entries = selectPersonalBests(state).map(({ speciesKey, catchCount, recordCatches }) => [
      speciesKey,
      [catchCount, recordCatches.weightKg?.id, recordCatches.lengthCm?.id],
    ]);
    return Object.fromEntries(entries);
  }

  it("the store's records equal a plain recomputation", async () => {
    const step = fc.record({
      type: fc.constantFrom('startTrip', 'add', 'add', 'edit', 'delete', 'deleteTrip', 'rename'),
      targetIndex: fc.nat(100),
      fields: fc.record({
        species: fc.constantFrom('Bass', ' BASS ', 'Pike', 'constructor'),
        weightKg: fc.constantFrom(null, 0, 1, 2, 3),
        lengthCm: fc.constantFrom(null, 0, 40, 50),
        caughtAt: fc.constantFrom('2027-05-01T11:00:00.000Z', '2027-05-01T12:00:00.000Z'),
      }),
    });
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 40 }),
      async (steps) => {
        const store = await createStore();
        for (const currentStep of steps) {
          await store.dispatch(createCommand(currentStep, store.getState()));

          expect(readRecords(store.getState())).toEqual(recomputeRecords(store.getState()));
        }
      },
    );
    await fc.assert(property, { seed: 2027, numRuns: 80 });
  });
});
