import DateInput from '../DateInput';
import { useFormField } from './formContext';

const FormDate = ({ name, ...props }) => <DateInput {...useFormField(name)} {...props} />;

export default FormDate;
