import { useEffect, useState } from 'react';
import AuthService from '../services/api/auth/AuthService';
import useRequest from './useRequest';

/** Whom an invite is for, as `{ data, error, refresh }`. Looking does not use it up. */
const useInvite = ({ server, token }) => {
  const send = useRequest();
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState({});
  const key = [server, token, attempt].join(' ');

  useEffect(() => {
    send(AuthService.invite(token), { server }).then((result) => setAnswer({ key, ...result }));
  }, [send, server, token, key]);

  return { ...(answer.key === key && answer), refresh: () => setAttempt(attempt + 1) };
};

export default useInvite;
