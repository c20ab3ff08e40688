import useAction from './useAction';
import useQuery from './useQuery';

/** One record of a service, or without an `id` one that is yet to be made. `save` throws a refusal. */
const useRecord = (service, id) => {
  const query = useQuery(id ? service.get(id) : null);
  const { submit } = useAction((fields, retryId) =>
    id ? service.update(id, fields) : service.create({ ...fields, id: retryId }),
  );
  return { ...query, isNew: !id, save: submit };
};

export default useRecord;
