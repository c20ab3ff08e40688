import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../ConfirmDialog';
import useUnloadWarning from './useUnloadWarning';

/** Asks before a screen is left with changes that are not saved. */
const LeaveGuard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dirty, isSubmitting, status, values } = useFormikContext();
  const [leaving, setLeaving] = useState(null);
  const isSaved = status?.isSaved && status.values === values;
  const hasUnsaved = dirty && !isSubmitting && !isSaved;

  usePreventRemove(hasUnsaved, ({ data }) => setLeaving(data.action));
  useUnloadWarning(hasUnsaved);

  return (
    leaving && (
      <ConfirmDialog
        danger
        title={t('common.discard.title')}
        text={t('common.discard.text')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.keep')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
};

export default LeaveGuard;
