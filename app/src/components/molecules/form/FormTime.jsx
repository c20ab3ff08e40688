import TimeInput from '../TimeInput';
import { useFormField } from './formContext';

const FormTime = ({ name, ...props }) => <TimeInput {...useFormField(name)} {...props} />;

export default FormTime;
