import { useState } from 'react';
import usePagedList from './usePagedList';

/** A service's active or deactivated records, searched on the server. */
const useDirectory = (service) => {
  const [query, setQuery] = useState('');
  const [active, setActive] = useState(true);
  const q = query.trim();
  const list = usePagedList(service.list({ q, active }));
  return { list, isSearching: q !== '', setQuery, active, setActive };
};

export default useDirectory;
