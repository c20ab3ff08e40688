import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Icon from '../../../../components/atoms/Icon';
import Text from '../../../../components/atoms/Text';
import Touchable from '../../../../components/atoms/Touchable';
import { useFormat } from '../../../../context/formatContext';
import layoutStyles from '../../../../styles/layoutStyles';
import theme from '../../../../themes/theme';

/** The filters in force. A tap on one removes it. */
const FilterChips = ({ filters, people, onRemove }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const describe = (name, value) => {
    const label = t(`orders.filter.${name}`);
    if (name === 'view') return t(`orders.view.${value}`);
    if (name === 'status' || name === 'priority') return t(`common.${name}.${value}`);
    if (name === 'assignee') return people.find(({ id }) => id === value)?.name ?? label;
    return name.endsWith('_id') ? label : `${label} ${format.date(value)}`;
  };

  return (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={layoutStyles.row}>
      {filters.map(([name, value]) => (
        <Touchable
          key={name}
          label={t('orders.filter.remove', { name: describe(name, value) })}
          onPress={() => onRemove(name)}
          style={[layoutStyles.row, styles.chip]}
        >
          <Text variant="small" bold color="primary">
            {describe(name, value)}
          </Text>
          <Icon name="close" size={18} />
        </Touchable>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  chip: {
    paddingHorizontal: theme.space.lg,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.selected,
  },
});

export default FilterChips;
