import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { signatureCovers } from '../../../../../domain/signature.js';

/** The form's `ink`, which counts only while the order is what the customer saw as they began. */
const useInk = (order) => {
  const { t } = useTranslation();
  const { values, setValues, submitCount } = useFormikContext();
  const validInk = ({ ink }) => (ink && signatureCovers(ink.digest, order) ? ink : null);
  const ink = validInk(values);

  const problem = () => {
    if (values.ink && !ink) return t('problems.signature_outdated');
    if (ink?.isOnlyTaps) return t('signature.onlyTaps');
    return submitCount > 0 && !ink ? t('signature.signFirst') : undefined;
  };

  const onChange = (redraw) =>
    setValues((current) => {
      const drawn = redraw(validInk(current));
      return { ...current, ink: drawn ? { ...drawn, digest: order.digest } : '' };
    });

  return { ink, onChange, error: problem() };
};

export default useInk;
