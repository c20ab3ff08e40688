import { useState } from 'react';
import { changedFields } from '../helpers/formValues';
import CustomerService from '../services/api/customers/CustomerService';
import DeviceService from '../services/api/devices/DeviceService';
import OrderService from '../services/api/orders/OrderService';
import useAction from './useAction';
import useOrder from './useOrder';
import usePagedList from './usePagedList';
import useQuery from './useQuery';

/** What the editor starts from: `{ order?, customer?, device? }`, by the ids that it was opened with. */
export const useEditorStart = ({ id, customerId, deviceId }) => {
  const { order, ...orderState } = useOrder(id);
  const device = useQuery(deviceId ? DeviceService.get(deviceId) : null);
  const customer = useQuery(customerId && !deviceId ? CustomerService.get(customerId) : null);
  if (id) {
    return {
      ...orderState,
      data: order && { order, customer: order.customer, device: order.device },
    };
  }
  if (deviceId) {
    return {
      ...device,
      data: device.data && { customer: device.data.customer, device: device.data },
    };
  }
  if (customerId) return { ...customer, data: customer.data && { customer: customer.data } };
  return { data: {} };
};

export const useSaveOrder = (orderId) => {
  const { submit } = useAction((fields, retryId) =>
    orderId
      ? OrderService.update(orderId, { ...fields, change_id: retryId })
      : OrderService.create({ ...fields, id: retryId }),
  );
  return (order, before) => submit(orderId ? changedFields(before, order) : order);
};

export const useCustomerSearch = () => {
  const [query, setQuery] = useState('');
  const list = usePagedList(CustomerService.list({ q: query.trim(), active: true }));
  return { list, query, setQuery };
};

/** The chosen customer's active `devices`, and the `openOrders` of the chosen device. */
export const useOrderSite = (customer, device) => {
  const fullCustomer = useQuery(customer ? CustomerService.get(customer.id) : null);
  const fullDevice = useQuery(device ? DeviceService.get(device.id) : null);
  const devices = (fullCustomer.data ?? customer)?.devices;
  return {
    devices: {
      ...fullCustomer,
      loading: !devices && fullCustomer.loading,
      items: devices?.filter(({ active }) => active) ?? [],
    },
    openOrders: fullDevice.data?.open_orders ?? [],
    addCustomer: useAction((fields, id) => CustomerService.create({ ...fields, id })).submit,
    addDevice: useAction((fields, id) =>
      DeviceService.create({ ...fields, id, customer_id: customer.id }),
    ).submit,
  };
};
