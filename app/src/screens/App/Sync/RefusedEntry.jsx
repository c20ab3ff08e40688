import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/atoms/Button';
import Text from '../../../components/atoms/Text';
import ConfirmDialog from '../../../components/molecules/ConfirmDialog';
import ListRow from '../../../components/molecules/ListRow';
import Notice from '../../../components/molecules/Notice';
import { useFormat } from '../../../context/formatContext';
import { problemText } from '../../../helpers/problemText';
import { showError } from '../../../helpers/toasts';
import layoutStyles from '../../../styles/layoutStyles';
import theme from '../../../themes/theme';
import CorrectionDialog, { isCorrectable } from './CorrectionDialog';
import { entrySubtitle, entryTitle } from './syncWords';

// Sending these again, corrected or not, can only bring the same answer.
const FINAL_REFUSALS = [
  'kept_aside',
  'order_closed',
  'line_cancelled',
  'signature_outdated',
  'unreadable_entry',
];

/** A write that the server did not take, with its reason and what can be done about it. */
const RefusedEntry = ({ entry, onRetry, onDismiss, onOpenOrder }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const title = entryTitle(entry, t, format);
  const canRetry = !FINAL_REFUSALS.includes(entry.problem.code);

  return (
    <ListRow title={title} subtitle={entrySubtitle(entry, t, format)}>
      <View style={styles.details}>
        {Boolean(entry.details.text) && <Text selectable>{entry.details.text}</Text>}
        <Notice kind="warning" text={problemText(entry.problem)} />
        <View style={layoutStyles.wrap}>
          {canRetry && isCorrectable(entry) && (
            <Button label={t('sync.correct.open')} onPress={() => setDialog('correct')} />
          )}
          {canRetry && (
            <Button
              kind="outlined"
              label={t('common.retry')}
              onPress={() => onRetry().catch(showError)}
            />
          )}
          {onOpenOrder && <Button kind="text" label={t('sync.openOrder')} onPress={onOpenOrder} />}
          <Button kind="text" label={t('sync.dismiss.open')} onPress={() => setDialog('dismiss')} />
        </View>
      </View>
      {dialog === 'correct' && (
        <CorrectionDialog entry={entry} title={title} onSend={onRetry} onClose={close} />
      )}
      {dialog === 'dismiss' && (
        <ConfirmDialog
          danger
          title={t('sync.dismiss.title')}
          text={t('sync.dismiss.text', { entry: title })}
          confirmLabel={t('sync.dismiss.confirm')}
          onConfirm={onDismiss}
          onClose={close}
        />
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({ details: { gap: theme.space.sm, marginTop: theme.space.sm } });

export default RefusedEntry;
