import { useEffect, useState } from 'react';
import OrderService from '../services/api/orders/OrderService';
import ReportService from '../services/api/reports/ReportService';
import { listSavedFiles, prepareForViewing } from '../services/files/FileService';
import useRequest from './useRequest';
import useSession from './useSession';

const SERVICES = { order: OrderService, payroll: ReportService };

/** The PDF of an `order` or a `payroll` run by its id, or one `saved` in the app by its name. */
const usePdf = ({ kind, id, fileName }) => {
  const send = useRequest();
  const userId = useSession().user?.id;
  const [result, setResult] = useState({});
  const [attempts, setAttempts] = useState(0);

  useEffect(() => {
    const saved = listSavedFiles(userId).find(({ name }) => name === fileName);
    const load = async () => {
      // A service record never changes, so a saved one serves without a connection.
      if (saved && kind !== 'payroll') return { data: prepareForViewing(await saved.read()) };
      if (!Object.hasOwn(SERVICES, kind)) return { error: { code: 'not_found' } };
      const { data: content, error } = await send(SERVICES[kind].pdf(id));
      if (error) return { error };
      return { data: prepareForViewing({ name: fileName, mimeType: 'application/pdf', content }) };
    };
    load().then(setResult, () => setResult({ error: { code: 'device_storage_full' } }));
  }, [send, userId, kind, id, fileName, attempts]);

  const refresh = () => {
    setResult({});
    setAttempts(attempts + 1);
  };

  return { ...result, refresh };
};

export default usePdf;
