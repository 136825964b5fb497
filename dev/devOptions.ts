import moment from 'moment-timezone';
import { Linking } from 'react-native';
import { z } from 'zod';

import { isKnownTimeZone } from '@/domain/time/localDate';

import { PLACE_SEARCH_MODES } from './fakes/placeSearch';
import { SCENARIO_NAMES } from './scenarios';

const optionsSchema = z
  .object({
    scenario: z.enum(SCENARIO_NAMES).default('sample'),
    now: z.string().optional(),
    lat: z.coerce.number().min(-90).max(90).default(44.556),
    lon: z.coerce.number().min(-180).max(180).default(-73.175),
    timeZone: z
      .string()
      .refine(isKnownTimeZone, 'Expected an IANA time zone')
      .default('America/New_York'),
    search: z.enum(PLACE_SEARCH_MODES).default('results'),
    reset: z.string().optional(),
  })
  .transform(({ now, reset, ...options }) => ({
    ...options,
    shouldReset: reset !== undefined,
    // A time without an offset is a wall-clock time in `timeZone`.
    nowMs:
      now === undefined ? Date.now() : moment.tz(now, moment.ISO_8601, options.timeZone).valueOf(),
  }))
  .refine(({ nowMs }) => Number.isFinite(nowMs), {
    path: ['now'],
    error: 'Expected an ISO 8601 time',
  });

export type DevOptions = z.infer<typeof optionsSchema>;

/** Reads EXPO_PUBLIC_DEV_QUERY when it is set, and otherwise the query of the launch URL. */
export async function readDevOptions(): Promise<DevOptions> {
  const query = process.env.EXPO_PUBLIC_DEV_QUERY ?? (await Linking.getInitialURL())?.split('?')[1];
  return optionsSchema.parse(Object.fromEntries(new URLSearchParams(query)));
}
