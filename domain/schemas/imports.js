import { object } from 'yup';
import { choice, flag, omissible } from './fields.js';

export const IMPORT_KINDS = ['customers', 'stock', 'services'];

/** How to read a file that does not settle these by itself. */
export const READING_CHOICES = {
  decimal_mark: ['point', 'comma'],
  date_order: ['dmy', 'mdy'],
  encoding: [
    'utf-8',
    'windows-1250',
    'windows-1251',
    'windows-1252',
    'windows-1253',
    'windows-1254',
    'windows-1257',
    'macintosh',
    'cp850',
  ],
};

export const importQuery = object({
  preview: omissible(flag()),
  decimal_mark: omissible(choice(READING_CHOICES.decimal_mark)),
  date_order: omissible(choice(READING_CHOICES.date_order)),
  encoding: omissible(choice(READING_CHOICES.encoding)),
});

/** A file that is not Unicode does not say its encoding, so unless one was `named`, it is a guess. */
export const isEncodingAssumed = (encoding, named) =>
  !named && Boolean(encoding) && !encoding.startsWith('utf');
