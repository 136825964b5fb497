import { articles } from './articles';
import { catches } from './catches';
import { common } from './common';
import { forecast } from './forecast';
import { journal } from './journal';
import { places } from './places';
import { settings } from './settings';

export const en = {
  ...articles,
  ...catches,
  ...common,
  ...forecast,
  ...journal,
  ...places,
  ...settings,
};
