import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import theme from '../../themes/theme';
import Button from '../atoms/Button';
import Text from '../atoms/Text';
import Touchable from '../atoms/Touchable';

const { colors, space } = theme;

const ROWS_AT_FIRST = 12;
const ROWS_PER_STEP = 100;
const WIDTH_PER_WEIGHT = 22;

// With large text the columns wrap, alike in every row, so that no figure is broken in two.
const Figures = ({ columns, texts, ...look }) => {
  const unit = WIDTH_PER_WEIGHT * useWindowDimensions().fontScale;
  const width = columns.reduce((total, { weight }) => total + weight * unit + space.lg, 0);
  return (
    <View style={[styles.figures, { flexBasis: width }]}>
      {columns.map(({ label, weight }, index) => (
        <Text
          key={label}
          {...look}
          style={[styles.figure, { flexGrow: weight, flexBasis: weight * unit }]}
        >
          {texts[index]}
        </Text>
      ))}
    </View>
  );
};

const Row = ({ columns, row: { title, detail, texts, onPress } }) => {
  const Frame = onPress ? Touchable : View;
  const spoken = columns.map(({ label }, index) => `${label} ${texts[index]}`).join(', ');
  return (
    <Frame accessible accessibilityHint={spoken} onPress={onPress} style={styles.row}>
      <View style={styles.name}>
        <Text bold color={onPress ? 'primary' : 'text'}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <Figures columns={columns} texts={texts} variant="small" />
    </Frame>
  );
};

/**
 * Named rows of figures, for a flush Section. Where the two do not fit side by side, the figures
 * drop under the name and keep their columns. A column is `{ label, weight }`, and `rowOf(item)`
 * gives `{ key, title, detail?, texts, onPress? }`.
 */
const FigureTable = ({ columns, items, rowOf }) => {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(ROWS_AT_FIRST);
  const labels = columns.map(({ label }) => label);
  return (
    <>
      <View style={[styles.row, styles.heading]}>
        <View style={styles.name} />
        <Figures columns={columns} texts={labels} variant="caption" color="muted" />
      </View>
      {items
        .slice(0, limit)
        .map(rowOf)
        .map((row) => (
          <Row key={row.key} columns={columns} row={row} />
        ))}
      {items.length > limit && (
        <Button
          kind="text"
          label={t('common.showMore', { number: items.length - limit })}
          onPress={() => setLimit(limit + ROWS_PER_STEP)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  heading: { backgroundColor: colors.selected },
  name: { flexGrow: 2, flexShrink: 1, flexBasis: 110 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    columnGap: space.xs,
  },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});

export default FigureTable;
