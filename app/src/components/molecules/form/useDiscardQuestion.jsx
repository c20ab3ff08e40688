import { useState } from 'react';
import DiscardDialog from './DiscardDialog';
import useUnloadWarning from './useUnloadWarning';

/**
 * For a Form in a dialog or a sheet, which takes `formRef` as its `innerRef`. `close` asks before
 * it loses what was typed, by the `question` that is to be rendered beside the dialog.
 */
const useDiscardQuestion = (onClose) => {
  const [hasChanges, setHasChanges] = useState(false);
  const [isAsking, setAsking] = useState(false);
  useUnloadWarning(hasChanges);
  return {
    hasChanges,
    formRef: (form) => {
      if (form) setHasChanges(form.dirty);
    },
    close: () => (hasChanges ? setAsking(true) : onClose()),
    question: isAsking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />,
  };
};

export default useDiscardQuestion;
