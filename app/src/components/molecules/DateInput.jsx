import MomentInput from './MomentInput';

const DateInput = (props) => <MomentInput mode="date" {...props} />;

export default DateInput;
