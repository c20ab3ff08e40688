import { useFormikContext } from 'formik';
import { useContext, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';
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

/** After a refused submit, the first field at fault takes the focus, which brings it into sight. */
const useFocusOnFault = (name, input) => {
  const { errors, status, isSubmitting, submitCount } = useFormikContext();
  const focusIfFirst = useEffectEvent(() => {
    if (Object.keys({ ...errors, ...status?.fields })[0] === name) input.current.focus();
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focusIfFirst();
  }, [submitCount, isSubmitting]);
};

/** A text input whose keyboard suits the schema's field. */
const FormText = ({ name, ref, ...props }) => {
  const { value, onChange, error } = useFormField(name);
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current);
  useFocusOnFault(name, input);
  const text = String(value ?? '');
  // iOS ignores `selectTextOnFocus` under `autoFocus`, so that a 3 typed over a 1 would give 13.
  const selectsByHand = props.selectTextOnFocus && Platform.OS === 'ios';
  return (
    <TextInput
      ref={input}
      {...keyboardFor(useContext(SchemaContext), name)}
      value={text}
      onFocus={selectsByHand ? () => input.current.setSelection(0, text.length) : undefined}
      onChangeText={onChange}
      error={error}
      {...props}
    />
  );
};

export default FormText;
