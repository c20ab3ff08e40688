import { useFormikContext } from 'formik';
import { createContext } from 'react';
import { fieldProblemText } from '../../../helpers/problemText';

export const SchemaContext = createContext(null);

/**
 * A field's `value`, `onChange` and translated `error`. An error shows once the form has been
 * submitted, and the server's stays until the field is changed.
 */
export const useFormField = (name) => {
  const { values, errors, status, submitCount, setFieldValue } = useFormikContext();
  const refused = status?.values[name] === values[name] && status?.fields[name];
  const problem = (submitCount > 0 && errors[name]) || refused;
  return {
    value: values[name],
    onChange: (value) => setFieldValue(name, value),
    error: problem ? fieldProblemText(problem) : undefined,
  };
};
