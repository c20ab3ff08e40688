import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import Button from '../../atoms/Button';
import Field from '../../atoms/Field';

/** Says so when a field is at fault, since that field may be out of sight. */
const FormSubmit = ({ label, quiet, ...props }) => {
  const { t } = useTranslation();
  const { submitForm, isSubmitting, isValid, submitCount, status, values } = useFormikContext();
  const isRefused = status?.values === values && Object.keys(status.fields).length > 0;
  const hasFault = isRefused || (submitCount > 0 && !isValid);
  return (
    <Field error={!quiet && hasFault && t('common.checkFields')}>
      <Button
        label={label ?? t('common.save')}
        loading={isSubmitting}
        onPress={() => submitForm()}
        {...props}
      />
    </Field>
  );
};

export default FormSubmit;
