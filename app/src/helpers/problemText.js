import { t } from 'i18next';

// Problems that arise on the device have their words in `common`, and the server's in `problems`.
// A newer server may send a code that this app has no words for, but it sends English with it.
const translate = (group, { code, params, message }) =>
  t([`${group}.${code}`, `problems.${code}`, `common.problems.${code}`], {
    replace: params,
    defaultValue: message,
  });

/** One entry of an error's `fields`, in the user's language. */
export const fieldProblemText = (problem) => translate('fieldProblems', problem);

/** Any error, in the user's language. */
export const problemText = (error) => {
  if (error.code === 'invalid_input' && error.fields) {
    return Object.values(error.fields).map(fieldProblemText).join('. ');
  }
  return error.code ? translate('problems', error) : t('common.unexpected');
};
