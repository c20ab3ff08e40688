import CustomerService from '../services/api/customers/CustomerService';
import DeviceService from '../services/api/devices/DeviceService';
import useDirectory from './useDirectory';
import useRecord from './useRecord';

export const useCustomers = () => useDirectory(CustomerService);

export const useCustomer = (id) => useRecord(CustomerService, id);

export const useDevice = (id) => useRecord(DeviceService, id);
