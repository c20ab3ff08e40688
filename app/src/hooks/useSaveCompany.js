import CompanyService from '../services/api/company/CompanyService';
import useAction from './useAction';

const useSaveCompany = () => useAction(CompanyService.save).submit;

export default useSaveCompany;
