import { useTranslation } from 'react-i18next';
import ValueRow from '../../../../components/molecules/ValueRow';
import { useFormat } from '../../../../context/formatContext';

const COUNTS = ['rows', 'created', 'customers_created', 'devices_created', 'unchanged'];

const ImportCounts = ({ counts }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return COUNTS.filter((name) => name in counts).map((name) => (
    <ValueRow
      key={name}
      label={t(`settings.import.counts.${name}`)}
      value={format.number(counts[name])}
    />
  ));
};

export default ImportCounts;
