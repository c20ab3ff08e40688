import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { validate } from '../../../../domain/schemas/validate.js';
import { changedFields, pickFields } from '../../helpers/formValues';
import { showToast } from '../../helpers/toasts';
import Form from '../molecules/form/Form';
import FormSubmit from '../molecules/form/FormSubmit';
import LoadState from '../molecules/LoadState';
import Screen from '../molecules/Screen';

const EditorForm = ({
  title,
  record,
  schema,
  blank,
  submitLabel,
  save = record.save,
  onCreated,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [start] = useState(() => pickFields(blank, record.data ?? blank));

  const submit = async (values) => {
    const saved = await save(
      record.isNew ? values : changedFields(validate(schema, start).value ?? {}, values),
    );
    if (record.isNew && onCreated) return onCreated(saved);
    showToast(t('common.saved'));
    return navigation.goBack();
  };

  return (
    <Form schema={schema} initialValues={start} onSubmit={submit}>
      <Screen title={title} footer={<FormSubmit label={submitLabel} />}>
        {children}
      </Screen>
    </Form>
  );
};

/**
 * The screen that makes or changes a record, whose fields are the keys of `blank`. An edit submits
 * only what was changed, so that it undoes nobody else's change. Saving goes back, unless a new
 * record is handed to `onCreated`.
 */
const RecordEditor = (props) => {
  const { title, record } = props;
  if (record.isNew || record.data) return <EditorForm {...props} />;
  return (
    <Screen title={title}>
      <LoadState error={record.error} onRetry={record.refresh} />
    </Screen>
  );
};

export default RecordEditor;
