import { useTranslation } from 'react-i18next';
import Text from '../../../../components/atoms/Text';
import ListRow from '../../../../components/molecules/ListRow';
import Notice from '../../../../components/molecules/Notice';
import Section from '../../../../components/molecules/Section';
import SectionNote from '../../../../components/molecules/SectionNote';
import { useFormat } from '../../../../context/formatContext';
import { fieldProblemText } from '../../../../helpers/problemText';
import ImportCounts from './ImportCounts';
import ReadingChoices from './ReadingChoices';

const LABELS = {
  sku: 'warehouse.sku',
  unit: 'warehouse.unit',
  qty: 'warehouse.opening',
  min_qty: 'warehouse.minimum',
  price: 'warehouse.price',
};

const Verdict = ({ preview }) => {
  const { t } = useTranslation();
  const count = preview.error_count;
  if (count > 0) return <Notice kind="danger" text={t('settings.import.faulty', { count })} />;
  if (preview.created === 0) return <Notice text={t('settings.import.nothingNew')} />;
  return <Notice kind="success" text={t('settings.import.sound')} />;
};

const Errors = ({ errors, total }) => {
  const { t } = useTranslation();
  const placeOf = ({ row, column }) => {
    if (!row) return t('settings.import.wholeFile');
    return t(column ? 'settings.import.cell' : 'settings.import.row', { row, column });
  };
  return (
    <Section flush icon="alert-circle" title={t('settings.import.errors')}>
      {errors.map((error, index) => (
        <ListRow key={index} title={placeOf(error)} subtitle={fieldProblemText(error)} />
      ))}
      {total > errors.length && (
        <SectionNote>
          {t('settings.import.moreErrors', { count: total - errors.length })}
        </SectionNote>
      )}
    </Section>
  );
};

/** Values are spelled out, so that a misread date or decimal mark shows before it is imported. */
const SampleRow = ({ record: { row, name, ...fields } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const spellings = {
    type: (type) => t(`common.deviceType.${type}`),
    install_date: format.date,
    warranty_end: format.date,
    qty: format.number,
    min_qty: format.number,
    price: format.money,
  };
  const labelOf = (field) =>
    t(LABELS[field] ?? [`common.customer.${field}`, `common.device.${field}`]);
  const facts = Object.entries(fields)
    .filter(([, value]) => value)
    .map(([field, value]) => `${labelOf(field)}: ${spellings[field]?.(value) ?? value}`);
  return (
    <ListRow
      title={name}
      subtitle={facts.join(' · ')}
      right={
        <Text variant="caption" color="muted">
          {t('settings.import.row', { row })}
        </Text>
      }
    />
  );
};

const ImportPreview = ({ fileName, preview, readAs, onReadAs }) => {
  const { t } = useTranslation();
  const { errors, sample, ignored_columns: ignored } = preview;
  // A value that could mean two things must not be shown as one of them.
  const isSettled = !errors.some(({ code }) => code.startsWith('ambiguous_'));
  return (
    <>
      <Section icon="file-delimited-outline" title={fileName}>
        <Verdict preview={preview} />
        <ReadingChoices preview={preview} readAs={readAs} onChange={onReadAs} />
        {errors.length === 0 && <ImportCounts counts={preview} />}
        {ignored.length > 0 && (
          <Notice
            kind="warning"
            text={t('settings.import.ignored', { columns: ignored.join(', ') })}
          />
        )}
      </Section>
      {errors.length > 0 && <Errors errors={errors} total={preview.error_count} />}
      {isSettled && sample.length > 0 && (
        <Section flush icon="table-eye" title={t('settings.import.sample')}>
          {sample.map((record) => (
            <SampleRow key={record.row} record={record} />
          ))}
        </Section>
      )}
    </>
  );
};

export default ImportPreview;
