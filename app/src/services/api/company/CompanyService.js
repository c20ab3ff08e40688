import { get, put } from '../requests';

const CompanyService = {
  save: (body) => put('/company', body),
  timeZones: () => get('/time-zones'),
};

export default CompanyService;
