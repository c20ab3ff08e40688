import { useTranslation } from 'react-i18next';
import Section from '../../../components/molecules/Section';
import SectionNote from '../../../components/molecules/SectionNote';
import FigureTable from '../../../components/organisms/FigureTable';
import { useFormat } from '../../../context/formatContext';
import { withUnit } from '../../../helpers/lineText';

const ICONS = { parts: 'package-variant-closed', services: 'wrench' };

/** The `parts` used or the `services` performed, largest amount first. */
const Breakdown = ({ kind, lines }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const columns = [
    { label: t('warehouse.quantity'), weight: 2.5 },
    { label: t('reports.amount'), weight: 3.5 },
  ];
  const rowOf = ({ id, name, sku, unit, qty, amount }) => ({
    key: id,
    title: name,
    detail: sku,
    texts: [withUnit(qty, unit, format), format.money(amount)],
  });

  return (
    <Section flush icon={ICONS[kind]} title={t(`reports.${kind}.title`)}>
      {lines.length === 0 ? (
        <SectionNote>{t(`reports.${kind}.none`)}</SectionNote>
      ) : (
        <FigureTable columns={columns} items={lines} rowOf={rowOf} />
      )}
    </Section>
  );
};

export default Breakdown;
