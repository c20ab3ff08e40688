import { useTranslation } from 'react-i18next';
import { isEncodingAssumed, READING_CHOICES } from '../../../../../../domain/schemas/imports.js';
import Select from '../../../../components/molecules/Select';

const has = (preview, ending) => preview.errors.some(({ code }) => code.endsWith(ending));

// A choice is offered only where the file leaves the matter open. An encoding that is not Unicode
// is a guess, which the sample rows let the user check.
const IS_OPEN = {
  decimal_mark: (preview) => has(preview, 'ambiguous_number'),
  date_order: (preview) => has(preview, 'ambiguous_date'),
  encoding: (preview) => has(preview, '_encoding') || isEncodingAssumed(preview.encoding),
};

const ReadingChoices = ({ preview, readAs, onChange }) => {
  const { t } = useTranslation();
  const hints = {
    encoding: isEncodingAssumed(preview.encoding, readAs.encoding)
      ? t('settings.import.encoding.assumed', {
          name: t(`settings.import.encoding.${preview.encoding}`),
        })
      : undefined,
  };
  return Object.entries(READING_CHOICES)
    .filter(([name]) => readAs[name] || IS_OPEN[name](preview))
    .map(([name, values]) => (
      <Select
        key={name}
        label={t(`settings.import.${name}.label`)}
        placeholder={t('settings.import.automatic')}
        hint={hints[name]}
        value={readAs[name]}
        options={values.map((value) => ({ value, label: t(`settings.import.${name}.${value}`) }))}
        onChange={(value) => onChange(name, value)}
      />
    ));
};

export default ReadingChoices;
