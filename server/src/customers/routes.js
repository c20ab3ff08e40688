import {
  customerChangeSchema,
  deviceChangeSchema,
  deviceQuery,
  newCustomerSchema,
  newDeviceSchema,
} from '../../../domain/schemas/customers.js';
import { directoryQuery } from '../../../domain/schemas/lists.js';
import { recordRoutes } from '../http/recordRoutes.js';
import { changeCustomer, getCustomer, insertCustomer, listCustomers } from './customers.js';
import { changeDevice, getDevice, insertDevice, listDevices } from './devices.js';

export default [
  ...recordRoutes('/customers', 'customer', {
    schemas: { query: directoryQuery, create: newCustomerSchema, change: customerChangeSchema },
    list: listCustomers,
    get: getCustomer,
    insert: insertCustomer,
    change: changeCustomer,
  }),
  ...recordRoutes('/devices', 'device', {
    schemas: { query: deviceQuery, create: newDeviceSchema, change: deviceChangeSchema },
    list: listDevices,
    get: getDevice,
    insert: insertDevice,
    change: changeDevice,
  }),
];
