import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/atoms/Button';
import TapShield from '../../../components/atoms/TapShield';
import Text from '../../../components/atoms/Text';
import { useFormat } from '../../../context/formatContext';
import { ROUTES } from '../../../data/routes';
import { showError, showToast } from '../../../helpers/toasts';
import layoutStyles from '../../../styles/layoutStyles';
import theme from '../../../themes/theme';
import { recordParams } from '../Documents/recordParams';
import { useFromOrder, useOrderContext } from './orderContext';

/** The one step that moves this order on, as a button's props, or nothing where there is none. */
const useNextStep = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { order, isMine, start, finishSigned, openDialog } = useOrderContext();
  const [isFinishing, setFinishing] = useState(false);
  const openRecord = () => navigation.navigate(ROUTES.Document, recordParams(order));

  const finish = async () => {
    setFinishing(true);
    const { data, error } = await finishSigned();
    setFinishing(false);
    if (error) showError(error);
    else if (data.outcome === 'completed') openRecord();
    else showToast(t('work.finish.connect'), { kind: 'info' });
  };

  const step = (name, icon, onPress, kind) => ({
    label: t(`work.actions.${name}`),
    icon,
    onPress,
    kind,
  });

  if (order.status === 'cancelled') return undefined;
  if (order.status === 'completed') return step('record', 'file-document', openRecord);
  if (order.finish && order.finish.state !== 'outdated') {
    return { ...step('finish', 'check-bold', finish, 'success'), loading: isFinishing };
  }
  if (order.status === 'in_progress') {
    const sign = () => navigation.navigate(ROUTES.Signature, { id: order.id });
    return step('complete', 'draw', sign, 'success');
  }
  if (isMine) return step('start', 'play', () => start());
  return step(order.assignee ? 'reassign' : 'assign', 'account-switch', () => openDialog('assign'));
};

const Total = () => {
  const { money } = useFormat();
  const total = useFromOrder((order) => order.total);
  return (
    <Text variant="figure" color="primary" maxFontSizeMultiplier={1.3}>
      {money(total)}
    </Text>
  );
};

/** The running total and the next step, under every tab. */
const TotalBar = () => {
  const { t } = useTranslation();
  const { order } = useOrderContext();
  const nextStep = useNextStep();
  return (
    <View style={styles.ground}>
      <View style={[layoutStyles.column, layoutStyles.row, styles.bar]}>
        <View accessible aria-live="polite" testID="running-total" style={styles.total}>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {t(order.is_warranty ? 'work.totals.underWarranty' : 'work.totals.withVat')}
          </Text>
          <Total />
        </View>
        {nextStep && <Button style={styles.step} {...nextStep} />}
      </View>
      <TapShield key={order.status} />
    </View>
  );
};

const { colors, space } = theme;

const styles = StyleSheet.create({
  ground: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  total: { flexGrow: 1 },
  step: { flexShrink: 1, minWidth: '45%', minHeight: theme.touch + space.xs },
});

export default memo(TotalBar);
