import type { CoreServices, Services } from '@/services/Services';

import { FakeDateTimePicker } from './FakeDateTimePicker';

/** Separate from the other fakes, so that those also run in plain Node. */
export const FAKE_VIEWS: Omit<Services, keyof CoreServices> = {
  dateTimePicker: { hasOwnDialog: false, Picker: FakeDateTimePicker },
  TileMap: null,
};
