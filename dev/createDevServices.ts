import { Platform } from 'react-native';

import type { Services } from '@/services/Services';

import { createBrowserDocuments } from './browserDocuments';
import { readDevOptions } from './devOptions';
import { createFakeServices } from './fakes/createFakeServices';
import { FAKE_VIEWS } from './fakes/views';
import { persistOnChange, restoreFakeStorage } from './persistence';
import { SCENARIOS } from './scenarios';

export async function createDevServices(): Promise<Services> {
  const { scenario: name, nowMs, lat, lon, timeZone, search, shouldReset } = await readDevOptions();
  const scenario = SCENARIOS[name];
  const services = createFakeServices({ coordinates: { lat, lon }, timeZone });
  services.clock.offsetMs = nowMs - Date.now();
  services.placeSearch.mode = search;

  const isRestored = !shouldReset && (await restoreFakeStorage(services, name));
  if (!isRestored) {
    await scenario.seedData?.(services);
  }
  scenario.configureServices?.(services);
  if (!scenario.isInMemoryOnly) {
    persistOnChange(services, name);
  }
  const documents = Platform.OS === 'web' ? createBrowserDocuments(services.disk) : {};
  return { ...services, ...FAKE_VIEWS, ...documents };
}
