import { useTranslation } from 'react-i18next';
import { newStockItemSchema } from '../../../../../domain/schemas/catalog.js';
import Text from '../../../components/atoms/Text';
import FieldRow from '../../../components/molecules/FieldRow';
import FormText from '../../../components/molecules/form/FormText';
import Section from '../../../components/molecules/Section';
import ValueRow from '../../../components/molecules/ValueRow';
import ActivationButton from '../../../components/organisms/ActivationButton';
import PriceField from '../../../components/organisms/PriceField';
import RecordEditor from '../../../components/organisms/RecordEditor';
import { useFormat } from '../../../context/formatContext';
import { withUnit } from '../../../helpers/lineText';
import { blameField } from '../../../helpers/refusedField';
import { useStockItemRecord } from '../../../hooks/useWarehouse';
import MovementButtons from './MovementButtons';

const Stock = ({ item }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <ValueRow bold label={t('warehouse.inStock')} value={withUnit(item.qty, item.unit, format)} />
      <Text variant="small" color="muted">
        {t('warehouse.changesByMovement')}
      </Text>
      <MovementButtons item={item} receiptKind="outlined" />
    </>
  );
};

const StockItemEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const record = useStockItemRecord(route.params?.id);
  const item = record.data;
  const blank = {
    name: '',
    sku: '',
    unit: t('warehouse.usualUnit'),
    price: '',
    min_qty: '0',
    ...(record.isNew && { qty: '' }),
  };

  return (
    <RecordEditor
      title={t(record.isNew ? 'warehouse.new' : 'warehouse.edit')}
      record={record}
      schema={newStockItemSchema}
      blank={blank}
      save={(fields) => record.save(fields).catch(blameField('sku_in_use', 'sku'))}
    >
      <Section icon="package-variant-closed" title={t('warehouse.item')}>
        <FormText name="name" label={t('warehouse.name')} />
        <FieldRow minWidth={120}>
          <FormText
            name="sku"
            label={t('warehouse.sku')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormText
            name="unit"
            label={t('warehouse.unit')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </FieldRow>
        <PriceField />
      </Section>
      <Section icon="warehouse" title={t('warehouse.stock')}>
        <FormText name="min_qty" label={t('warehouse.minimum')} hint={t('warehouse.lowRule')} />
        {item ? (
          <Stock item={item} />
        ) : (
          <FormText name="qty" label={t('warehouse.opening')} hint={t('warehouse.openingHint')} />
        )}
      </Section>
      {item && (
        <ActivationButton
          name={item.name}
          active={item.active}
          consequence={t('warehouse.deactivation')}
          onSave={record.save}
        />
      )}
    </RecordEditor>
  );
};

export default StockItemEditorScreen;
