import { useState } from 'react';
import { LIMITS } from '../../../domain/limits.js';
import { showError } from '../helpers/toasts';
import ImportService from '../services/api/imports/ImportService';
import { pickFile } from '../services/files/pickFile';
import useAction from './useAction';
import useCsvDownload from './useCsvDownload';
import useRequest from './useRequest';

const TOO_LARGE = { code: 'too_large', params: { limit: `${LIMITS.importBytes / 2 ** 20} MB` } };

const readPickedFile = async () => {
  const picked = await pickFile();
  if (picked?.size > LIMITS.importBytes) throw TOO_LARGE;
  return picked && { name: picked.name, bytes: await picked.read() };
};

/**
 * One import, from picking a file through its `preview` to its `outcome`. The preview is asked for
 * again whenever `readAs` changes, and only the latest answer counts.
 */
const useImport = (kind) => {
  const send = useRequest();
  const template = useCsvDownload();
  const [trial, setTrial] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const { run, running } = useAction(({ file, readAs }) =>
    ImportService.upload(kind, file.bytes, false, readAs),
  );

  const tryOut = async (file, readAs, shownMeanwhile) => {
    const started = { file, readAs, data: shownMeanwhile, isReading: true };
    setOutcome(null);
    setTrial(started);
    const answer = await send(ImportService.upload(kind, file.bytes, true, readAs));
    setTrial((current) => (current === started ? { file, readAs, ...answer } : current));
  };

  const chooseFile = async () => {
    const file = await readPickedFile().catch(showError);
    if (file) await tryOut(file, {});
  };

  const refresh = () => tryOut(trial.file, trial.readAs);

  const confirm = async () => {
    const { data, error } = await run(trial);
    // The records changed since the preview, and a new one says where.
    if (error?.code === 'import_refused') await refresh();
    if (!data) return;
    setOutcome(data);
    setTrial(null);
  };

  return {
    downloadTemplate: () => template.download(ImportService.template(kind), `${kind}.csv`),
    downloading: template.downloading,
    chooseFile,
    fileName: trial?.file.name,
    readAs: trial?.readAs,
    setReadAs: (name, value) =>
      tryOut(trial.file, { ...trial.readAs, [name]: value || undefined }, trial.data),
    preview: trial && { data: trial.data, error: trial.error, refresh },
    isReady: !trial?.isReading && trial?.data?.error_count === 0 && trial.data.created > 0,
    confirm,
    importing: running,
    outcome,
  };
};

export default useImport;
