import { chinese } from './chinese';
import { dutch } from './dutch';
import { elsewhere } from './elsewhere';
import { english } from './english';
import { french } from './french';
import { german } from './german';
import { italian } from './italian';
import { japanese } from './japanese';
import { portuguese } from './portuguese';
import { russian } from './russian';
import { spanish } from './spanish';
import { vietnamese } from './vietnamese';
import type { Language } from './language';

/** A name's language is unknown, so every list reads every name. */
export const LANGUAGES: Language[] = [
  chinese,
  dutch,
  elsewhere,
  english,
  french,
  german,
  italian,
  japanese,
  portuguese,
  russian,
  spanish,
  vietnamese,
];
