import Select from '../Select';
import { useFormField } from './formContext';

const FormSelect = ({ name, ...props }) => <Select {...useFormField(name)} {...props} />;

export default FormSelect;
