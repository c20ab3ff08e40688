import ChoiceChips from '../ChoiceChips';
import { useFormField } from './formContext';

const FormChoice = ({ name, ...props }) => <ChoiceChips {...useFormField(name)} {...props} />;

export default FormChoice;
