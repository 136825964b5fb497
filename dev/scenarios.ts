import { MANIFEST_KEY } from '@/storage/manifest';

import type { FakeServices } from './fakes/createFakeServices';
import { generateLargeJournal } from './sampleData/largeJournal';
import { lengthenNames } from './sampleData/longNames';
import { createSampleJournal } from './sampleData/sampleJournal';
import { seedJournal } from './sampleData/seedJournal';

export const SCENARIO_NAMES = [
  'sample',
  'first-launch',
  'empty',
  'large',
  'long-names',
  'offline',
  'location-denied',
  'location-lost',
  'camera-denied',
  'storage-failure',
  'unreadable',
] as const;

interface Scenario {
  seedData?: (services: FakeServices) => Promise<void>;
  configureServices?: (services: FakeServices) => void;
  isInMemoryOnly?: boolean;
}

function seedSample(services: FakeServices): Promise<void> {
  return seedJournal(services, createSampleJournal(services));
}

export const SCENARIOS: Record<(typeof SCENARIO_NAMES)[number], Scenario> = {
  sample: { seedData: seedSample },
  empty: { seedData: (services) => seedJournal(services, {}) },
  large: {
    seedData: (services) =>
      seedJournal(
        services,
        generateLargeJournal({
          tripCount: 5000,
          spotCount: 200,
          seed: 1,
          nowMs: services.clock.getNowMs(),
        }),
      ),
    isInMemoryOnly: true,
  },
  'long-names': {
    seedData: (services) => seedJournal(services, lengthenNames(createSampleJournal(services))),
  },
  'first-launch': {
    configureServices({ location }) {
      location.permission = 'undetermined';
    },
  },
  offline: {
    seedData: seedSample,
    configureServices: ({ connectivity }) => connectivity.setOnline(false),
  },
  'location-denied': {
    configureServices({ location }) {
      location.permission = 'denied';
    },
  },
  'location-lost': {
    seedData: seedSample,
    configureServices({ location }) {
      location.readOutcome = 'error';
    },
  },
  'camera-denied': {
    seedData: seedSample,
    configureServices({ photoPicker }) {
      photoPicker.deniedSources = ['camera'];
    },
  },
  'storage-failure': {
    seedData: seedSample,
    configureServices({ disk }) {
      disk.shouldFailStep = () => true;
    },
  },
  unreadable: {
    seedData: ({ keyValueStore }) => keyValueStore.writeValues([[MANIFEST_KEY, '{"version":']]),
  },
};
