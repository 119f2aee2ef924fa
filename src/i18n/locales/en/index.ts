import { common } from './common';
import { format } from './format';
import { origin } from './origin';
import { score } from './score';
import { tonight } from './tonight';

export const en = { common, format, origin, score, tonight };
