import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import DiscardDialog from './DiscardDialog';
import useUnloadWarning from './useUnloadWarning';

/** Asks before a screen is left with changes that are not saved. */
const LeaveGuard = () => {
  const navigation = useNavigation();
  const { dirty, isSubmitting, status, values } = useFormikContext();
  const [leaving, setLeaving] = useState(null);
  const isSaved = status?.isSaved && status.values === values;
  const hasUnsaved = dirty && !isSubmitting && !isSaved;

  usePreventRemove(hasUnsaved, ({ data }) => setLeaving(data.action));
  useUnloadWarning(hasUnsaved);

  return (
    leaving && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch(leaving)}
        onKeep={() => setLeaving(null)}
      />
    )
  );
};

export default LeaveGuard;
