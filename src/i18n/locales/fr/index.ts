import type { Translation } from '../../translation';
import type { en } from '../en';
import { backup } from './backup';
import { browse } from './browse';
import { common } from './common';
import { devices } from './devices';
import { field } from './field';
import { format } from './format';
import { journal } from './journal';
import { map } from './map';
import { night } from './night';
import { origin } from './origin';
import { place } from './place';
import { saved } from './saved';
import { score } from './score';
import { settings } from './settings';
import { sky } from './sky';
import { skyChart } from './skyChart';
import { tonight } from './tonight';

export const fr: Translation<typeof en> = {
  backup,
  browse,
  common,
  devices,
  field,
  format,
  journal,
  map,
  night,
  origin,
  place,
  saved,
  score,
  settings,
  sky,
  skyChart,
  tonight,
};
