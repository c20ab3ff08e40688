import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { signerSchema } from '../../../../../domain/schemas/orders.js';
import Form from '../../../components/molecules/form/Form';
import Screen from '../../../components/molecules/Screen';
import { ROUTES } from '../../../data/routes';
import { unwrap } from '../../../helpers/unwrap';
import useOrder from '../../../hooks/useOrder';
import MissingOrder from '../Work/MissingOrder';
import { recordParams } from '../Documents/recordParams';
import SigningSheet from './SigningSheet';

const BLANK = { signer_name: '', ink: '' };

// The signature is stored by then, and the order's own screen says what is left to do.
const HELD_UP = ['not_enough_stock', 'finish_blocked'];

const SignatureScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { id } = route.params;
  const { order, error, refresh, signAndFinish, saveWorkNote } = useOrder(id);
  const pad = useRef(null);

  // The phone is about to change hands, and the last line's Undo may still be on show.
  useEffect(() => Toast.hide(), []);

  const confirm = async ({ signer_name: signerName }) => {
    const pngBase64 = pad.current?.toPngBase64();
    if (!pngBase64) throw { code: 'signature_missing' };
    const result = await signAndFinish({ pngBase64, signerName, digest: order.digest });
    if (result.error && !HELD_UP.includes(result.error.code)) throw result.error;
    if (result.data?.outcome === 'completed') {
      navigation.replace(ROUTES.Document, recordParams(order));
    } else {
      navigation.popTo(ROUTES.Order, { id }, { merge: true });
    }
  };

  return (
    <Screen title={t('signature.title')} subtitle={order?.number} scroll={false}>
      {order ? (
        <Form schema={signerSchema} initialValues={BLANK} onSubmit={confirm}>
          <SigningSheet
            order={order}
            padRef={pad}
            onSaveNote={(note) => unwrap(saveWorkNote(note))}
          />
        </Form>
      ) : (
        <MissingOrder id={id} error={error} onRetry={refresh} />
      )}
    </Screen>
  );
};

export default SignatureScreen;
