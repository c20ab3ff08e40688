import CompanyService from '../services/api/company/CompanyService';
import useAction from './useAction';

const useCompanySetup = () => useAction(CompanyService.save).submit;

export default useCompanySetup;
