import { put } from '../requests';

const CompanyService = { save: (body) => put('/company', body) };

export default CompanyService;
