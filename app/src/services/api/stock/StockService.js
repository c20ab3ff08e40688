import { get, post, recordCalls } from '../requests';

const StockService = {
  ...recordCalls('/stock'),
  movements: (id) => get(`/stock/${id}/movements`),
  addMovement: (id, body) => post(`/stock/${id}/movements`, body),
};

export default StockService;
