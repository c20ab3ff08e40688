import { stockDerivedColumns } from '../catalog/stockItems.js';
import { customerSearchColumns, deviceSearchColumns } from '../customers/reindex.js';
import { searchColumns } from '../database/lists.js';

const withColumns = ({ value, ...entry }, derived) => ({
  ...entry,
  value: { ...value, ...derived, id: entry.id },
});

/** Adds the columns by which a record is found, so that no lock is held while they are worked out. */
export const AS_ROW = {
  customers: ({ devices = [], ...customer }) => ({
    ...withColumns(
      customer,
      customerSearchColumns(
        customer.value,
        devices.map(({ value }) => value),
      ),
    ),
    devices: devices.map((device) => withColumns(device, deviceSearchColumns(device.value))),
  }),
  stock: (item) => withColumns(item, stockDerivedColumns(item.value)),
  services: (service) => withColumns(service, searchColumns(service.value.name)),
};
