import { Formik } from 'formik';
import { useMemo } from 'react';
import { useFormat } from '../../../context/formatContext';
import { readFormValues, toFormValues } from '../../../helpers/formValues';
import { showError } from '../../../helpers/toasts';
import { SchemaContext } from './formContext';
import LeaveGuard from './LeaveGuard';

/**
 * A form checked by one of the shared schemas. `onSubmit` gets the tidied value, and Formik's
 * helpers. If it throws, the form keeps what was typed and shows why.
 */
const Form = ({ schema, initialValues, onSubmit, guard = true, children, ...props }) => {
  const { typed } = useFormat();
  const startValues = useMemo(
    () => toFormValues(schema, initialValues, typed),
    [schema, initialValues, typed],
  );

  const submit = async (values, form) => {
    try {
      form.setStatus(undefined);
      await onSubmit(readFormValues(schema, values).value, form);
      form.setStatus({ fields: {}, values, isSaved: true });
    } catch (error) {
      form.setStatus({ fields: error.fields ?? {}, values });
      const faulty = Object.keys(error.fields ?? {});
      if (faulty.length === 0 || !faulty.every((name) => name in values)) showError(error);
    }
  };

  return (
    <SchemaContext value={schema}>
      <Formik
        initialValues={startValues}
        validate={(values) => readFormValues(schema, values).problems}
        validateOnBlur={false}
        onSubmit={submit}
        {...props}
      >
        {(form) => (
          <>
            {typeof children === 'function' ? children(form) : children}
            {guard && <LeaveGuard />}
          </>
        )}
      </Formik>
    </SchemaContext>
  );
};

export default Form;
