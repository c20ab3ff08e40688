import { get, post, recordCalls } from '../requests';

const UserService = {
  ...recordCalls('/users'),
  invite: (id) => post(`/users/${id}/invite`),
  workload: (date) => get('/workload', { date }),
};

export default UserService;
