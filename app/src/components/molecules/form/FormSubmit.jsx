import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import theme from '../../../themes/theme';
import Button from '../../atoms/Button';
import Text from '../../atoms/Text';

/** Says so when a field is at fault, since that field may be out of sight. */
const FormSubmit = ({ label, quiet, ...props }) => {
  const { t } = useTranslation();
  const { submitForm, isSubmitting, isValid, submitCount, status, values } = useFormikContext();
  const isRefused = status?.values === values && Object.keys(status.fields).length > 0;
  const hasFault = isRefused || (submitCount > 0 && !isValid);
  return (
    <View style={styles.frame}>
      {!quiet && hasFault && (
        <Text role="alert" variant="small" color="danger" center>
          {t('common.checkFields')}
        </Text>
      )}
      <Button
        label={label ?? t('common.save')}
        loading={isSubmitting}
        onPress={() => submitForm()}
        {...props}
      />
    </View>
  );
};

const styles = StyleSheet.create({ frame: { gap: theme.space.xs } });

export default FormSubmit;
