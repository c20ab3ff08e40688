import { unstable_createElement as createElement } from 'react-native-web';
import { LIMITS } from '../../../../domain/limits.js';
import fieldStyles from '../../styles/fieldStyles';
import Field from '../atoms/Field';

const RANGES = { date: { min: LIMITS.firstDate, max: LIMITS.lastDate } };

/** The browser's own input for a `YYYY-MM-DD` date or an `HH:MM` time. */
const MomentInput = ({ mode, label, value, onChange, error, hint }) => (
  <Field label={label} error={error} hint={hint}>
    {createElement('input', {
      type: mode,
      'aria-label': label,
      'aria-invalid': Boolean(error),
      value: value === '24:00' ? '00:00' : (value ?? ''),
      onChange: (event) => onChange(event.target.value),
      style: [
        fieldStyles.box,
        fieldStyles.text,
        { boxSizing: 'border-box', width: '100%', borderStyle: 'solid' },
        error && fieldStyles.invalid,
      ],
      ...RANGES[mode],
    })}
  </Field>
);

export default MomentInput;
