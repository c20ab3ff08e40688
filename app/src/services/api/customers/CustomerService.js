import { recordCalls } from '../requests';

const CustomerService = recordCalls('/customers');

export default CustomerService;
