import { useRef, useState } from 'react';
import Footer from '../molecules/Footer';
import DiscardDialog from '../molecules/form/DiscardDialog';
import Form from '../molecules/form/Form';
import FormSubmit from '../molecules/form/FormSubmit';
import ScrollBody from '../molecules/ScrollBody';
import Sheet from '../molecules/Sheet';

/** A Form in a sheet, which leaves the screen beneath it as it is. Closing it asks about changes. */
const FormSheet = ({ title, submitLabel, onClose, children, ...formProps }) => {
  const form = useRef(null);
  const [isAsking, setAsking] = useState(false);
  const close = () => (form.current.dirty ? setAsking(true) : onClose());
  return (
    <>
      <Sheet title={title} swipeable={false} onClose={close}>
        <Form innerRef={form} guard={false} {...formProps}>
          <ScrollBody>{children}</ScrollBody>
          <Footer>
            <FormSubmit label={submitLabel} />
          </Footer>
        </Form>
      </Sheet>
      {isAsking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </>
  );
};

export default FormSheet;
