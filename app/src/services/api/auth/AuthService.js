import { post } from '../requests';

const AuthService = {
  login: (body) => post('/auth/login', body),
  /** Reads an invite without using it up. */
  invite: (token) => post('/auth/invite', { token }),
  acceptInvite: (body) => post('/auth/accept-invite', body),
  changePassword: (body) => post('/auth/password', body),
  logout: () => post('/auth/logout'),
};

export default AuthService;
