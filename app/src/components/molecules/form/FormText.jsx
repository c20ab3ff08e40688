import { useContext } from 'react';
import TextInput from '../TextInput';
import { SchemaContext, useFormField } from './formContext';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const KEYBOARDS = {
  decimal: { inputMode: 'decimal' },
  integer: { inputMode: 'numeric' },
  email: { inputMode: 'email', ...VERBATIM },
  password: { secureTextEntry: true, ...VERBATIM },
};

const keyboardFor = (schema, name) => {
  const { format, type } = schema.fields[name]?.spec.meta?.jsonSchema ?? {};
  return KEYBOARDS[format ?? type];
};

/** A text input whose keyboard suits the schema's field. */
const FormText = ({ name, ...props }) => {
  const { value, onChange, error } = useFormField(name);
  return (
    <TextInput
      {...keyboardFor(useContext(SchemaContext), name)}
      value={String(value ?? '')}
      onChangeText={onChange}
      error={error}
      {...props}
    />
  );
};

export default FormText;
