import MomentInput from './MomentInput';

/** With `endsDay`, midnight is 24:00: no picker offers that time by name. */
const TimeInput = ({ endsDay, onChange, ...props }) => (
  <MomentInput
    mode="time"
    onChange={(time) => onChange(endsDay && time === '00:00' ? '24:00' : time)}
    {...props}
  />
);

export default TimeInput;
