import { LANGUAGES } from '../../../domain/languages.js';

// Each language goes by its own name, so that it can be found from any other.
const NAMES = { en: 'English', es: 'Español' };

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: NAMES[value] }));
