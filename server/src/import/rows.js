import { stockDerivedColumns } from '../catalog/stockItems.js';
import { customerSearchColumns, deviceSearchColumns } from '../customers/reindex.js';
import { searchColumns } from '../database/lists.js';

const withColumns = ({ id, key, row, value }, derived, devices) => ({
  id,
  key,
  row,
  value: Object.assign({ id }, value, derived),
  devices,
});

/** Adds the columns by which a record is found, so that no lock is held while they are worked out. */
export const AS_ROW = {
  customers: (customer) => {
    const { value, devices = [] } = customer;
    return withColumns(
      customer,
      customerSearchColumns(
        value,
        devices.map((device) => device.value),
      ),
      devices.map((device) => withColumns(device, deviceSearchColumns(device.value))),
    );
  },
  stock: (item) => withColumns(item, stockDerivedColumns(item.value)),
  services: (service) => withColumns(service, searchColumns(service.value.name)),
};
