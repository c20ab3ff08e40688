import { usePreventRemove } from '@react-navigation/native';
import Dialog from '../molecules/Dialog';
import DialogActions from '../molecules/DialogActions';
import Form from '../molecules/form/Form';
import FormSubmit from '../molecules/form/FormSubmit';
import useDiscardQuestion from '../molecules/form/useDiscardQuestion';

// A browser's Back would take the screen away from under the dialog.
const BackGuard = ({ isOn, onBack }) => {
  usePreventRemove(isOn, onBack);
  return null;
};

/** A Form in a dialog. Closing it asks about changes, unless `guard` is off. */
const FormDialog = ({
  title,
  submitLabel,
  cancelLabel,
  danger,
  guard = true,
  onClose,
  children,
  ...formProps
}) => {
  const { formRef, hasChanges, close, question } = useDiscardQuestion(onClose);

  return (
    <>
      <Dialog title={title} dismissable={false} onClose={close}>
        <Form innerRef={guard ? formRef : undefined} guard={false} {...formProps}>
          {(form) => (
            <>
              {typeof children === 'function' ? children(form) : children}
              <DialogActions cancelLabel={cancelLabel} onCancel={close}>
                <FormSubmit quiet kind={danger ? 'danger' : 'primary'} label={submitLabel} />
              </DialogActions>
            </>
          )}
        </Form>
      </Dialog>
      {guard && <BackGuard isOn={hasChanges} onBack={close} />}
      {question}
    </>
  );
};

export default FormDialog;
