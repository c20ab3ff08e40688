import Dialog from '../molecules/Dialog';
import DialogActions from '../molecules/DialogActions';
import Form from '../molecules/form/Form';
import FormSubmit from '../molecules/form/FormSubmit';
import useDiscardQuestion from '../molecules/form/useDiscardQuestion';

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
  const { formRef, close, question } = useDiscardQuestion(onClose);
  const leave = guard ? close : onClose;
  return (
    <>
      <Dialog title={title} dismissable={false} onClose={leave}>
        <Form innerRef={formRef} guard={false} {...formProps}>
          {(form) => (
            <>
              {typeof children === 'function' ? children(form) : children}
              <DialogActions cancelLabel={cancelLabel} onCancel={leave}>
                <FormSubmit quiet kind={danger ? 'danger' : 'primary'} label={submitLabel} />
              </DialogActions>
            </>
          )}
        </Form>
      </Dialog>
      {question}
    </>
  );
};

export default FormDialog;
