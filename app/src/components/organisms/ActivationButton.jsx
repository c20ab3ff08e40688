import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../helpers/toasts';
import Button from '../atoms/Button';
import ConfirmDialog from '../molecules/ConfirmDialog';

/** Nothing is ever erased: a record is deactivated, with the `consequence` told first, or brought back. */
const ActivationButton = ({ name, active, consequence, onSave }) => {
  const { t } = useTranslation();
  // The move is fixed when it is asked for, since the record changes before the dialog closes.
  const [asked, setAsked] = useState(null);
  const move = active ? 'deactivate' : 'reactivate';

  const confirm = async () => {
    await onSave({ active: asked === 'reactivate' });
    showToast(t(`common.activation.${asked}.done`, { name }));
  };

  return (
    <>
      <Button
        kind="text"
        color={active ? 'danger' : 'primary'}
        icon={active ? 'archive-arrow-down-outline' : 'archive-arrow-up-outline'}
        label={t(`common.activation.${move}.action`)}
        onPress={() => setAsked(move)}
      />
      {asked && (
        <ConfirmDialog
          danger={asked === 'deactivate'}
          title={t(`common.activation.${asked}.question`, { name })}
          text={asked === 'deactivate' && consequence}
          confirmLabel={t(`common.activation.${asked}.action`)}
          onConfirm={confirm}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
};

export default ActivationButton;
