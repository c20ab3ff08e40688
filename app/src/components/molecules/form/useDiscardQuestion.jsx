import { useRef, useState } from 'react';
import DiscardDialog from './DiscardDialog';

/**
 * For a Form in a dialog or a sheet, which takes `formRef` as its `innerRef`. `close` asks before
 * it loses what was typed, by the `question` that is to be rendered beside the dialog.
 */
const useDiscardQuestion = (onClose) => {
  const formRef = useRef(null);
  const [isAsking, setAsking] = useState(false);
  return {
    formRef,
    close: () => (formRef.current.dirty ? setAsking(true) : onClose()),
    question: isAsking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />,
  };
};

export default useDiscardQuestion;
