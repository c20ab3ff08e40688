import SwitchRow from '../SwitchRow';
import { useFormField } from './formContext';

const FormSwitch = ({ name, ...props }) => <SwitchRow {...useFormField(name)} {...props} />;

export default FormSwitch;
