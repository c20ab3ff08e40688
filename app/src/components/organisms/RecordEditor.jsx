import { useState } from 'react';
import { validate } from '../../../../domain/schemas/validate.js';
import Form from '../molecules/form/Form';
import FormSubmit from '../molecules/form/FormSubmit';
import LoadState from '../molecules/LoadState';
import Screen from '../molecules/Screen';

const valuesFor = (blank, record = blank) =>
  Object.fromEntries(Object.keys(blank).map((name) => [name, record[name]]));

const differences = (before, after) =>
  Object.fromEntries(Object.entries(after).filter(([name, value]) => value !== before[name]));

const EditorForm = ({ title, record, schema, blank, submitLabel, onSubmit, children }) => {
  const [start] = useState(() => valuesFor(blank, record.data));
  const submit = (values) =>
    onSubmit(record.isNew ? values : differences(validate(schema, start).value ?? {}, values));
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
 * only what was changed, so that it undoes nobody else's change.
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
