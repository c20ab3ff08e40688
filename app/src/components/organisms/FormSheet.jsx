import Footer from '../molecules/Footer';
import Form from '../molecules/form/Form';
import FormSubmit from '../molecules/form/FormSubmit';
import useDiscardQuestion from '../molecules/form/useDiscardQuestion';
import ScrollBody from '../molecules/ScrollBody';
import Sheet from '../molecules/Sheet';

/** A Form in a sheet, which leaves the screen beneath it as it is. Closing it asks about changes. */
const FormSheet = ({ title, submitLabel, onClose, children, ...formProps }) => {
  const { formRef, close, question } = useDiscardQuestion(onClose);
  return (
    <>
      <Sheet title={title} swipeable={false} onClose={close}>
        <Form innerRef={formRef} guard={false} {...formProps}>
          <ScrollBody>{children}</ScrollBody>
          <Footer>
            <FormSubmit label={submitLabel} />
          </Footer>
        </Form>
      </Sheet>
      {question}
    </>
  );
};

export default FormSheet;
