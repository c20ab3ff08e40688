import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectSession } from '../store/session/sessionSlice';
import { acceptInvite, signIn, signOut } from '../store/session/signIn';
import { ownServer } from '../utils/serverAddress';

/** Who is signed in, and where. `signIn` and `acceptInvite` give the user, or throw. */
const useSession = () => {
  const dispatch = useDispatch();
  const { ready, user, company, server, signOutReason } = useSelector(selectSession);
  const actions = useMemo(
    () => bindActionCreators({ signIn, acceptInvite, signOut }, dispatch),
    [dispatch],
  );
  return {
    ready,
    user,
    company,
    server: ownServer ?? server,
    canChooseServer: !ownServer,
    signOutReason,
    ...actions,
  };
};

export default useSession;
