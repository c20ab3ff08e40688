import {
  newMovementSchema,
  newServiceSchema,
  newStockItemSchema,
  serviceChangeSchema,
  stockItemChangeSchema,
  stockQuery,
} from '../../../domain/schemas/catalog.js';
import { directoryQuery, pageQuery } from '../../../domain/schemas/lists.js';
import { recordRoutes } from '../http/recordRoutes.js';
import { addMovement, listMovements } from './movements.js';
import { changeService, getService, insertService, listServices } from './services.js';
import { changeStockItem, getStockItem, insertStockItem, listStockItems } from './stockItems.js';

export default [
  ...recordRoutes('/services', 'service', {
    schemas: { query: directoryQuery, create: newServiceSchema, change: serviceChangeSchema },
    list: listServices,
    get: getService,
    insert: insertService,
    change: changeService,
  }),
  ...recordRoutes('/stock', 'stock item', {
    readers: 'stock',
    schemas: { query: stockQuery, create: newStockItemSchema, change: stockItemChangeSchema },
    list: listStockItems,
    get: getStockItem,
    insert: insertStockItem,
    change: changeStockItem,
  }),
  {
    route: 'GET /stock/:id/movements',
    access: 'staff',
    summary: 'An item’s movements, newest first',
    query: pageQuery,
    read: (context, { id, query }) => listMovements(context, id, query),
  },
  {
    route: 'POST /stock/:id/movements',
    access: 'manager',
    summary: 'Books a receipt or an adjustment',
    body: newMovementSchema,
    status: 201,
    write: (tx, { id, body }) => addMovement(tx, id, body),
  },
];
