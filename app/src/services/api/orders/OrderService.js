import { LONG_TIMEOUT_MS } from '../../../utils/httpClient';
import { download, patch, post, put, recordCalls } from '../requests';

const OrderService = {
  ...recordCalls('/orders'),
  start: (id, body) => post(`/orders/${id}/start`, body),
  hold: (id, body) => post(`/orders/${id}/hold`, body),
  resume: (id, body) => post(`/orders/${id}/resume`, body),
  cancel: (id, body) => post(`/orders/${id}/cancel`, body),
  reassign: (body) => post('/orders/reassign', body),
  markReviewed: (id) => post(`/orders/${id}/reviewed`),
  markReceived: (ids) => post('/orders/received', { order_ids: ids }),
  addLine: (id, kind, body) => post(`/orders/${id}/${kind}`, body),
  changeLine: (id, kind, lineId, body) => patch(`/orders/${id}/${kind}/${lineId}`, body),
  cancelLine: (id, kind, lineId, body) => post(`/orders/${id}/${kind}/${lineId}/cancel`, body),
  uploadSignature: (id, png, params) => ({
    ...put(`/orders/${id}/signature`, png),
    params,
    headers: { 'Content-Type': 'image/png' },
    timeout: LONG_TIMEOUT_MS,
  }),
  complete: (id, body) => post(`/orders/${id}/complete`, body),
  pdf: (id) => download(`/orders/${id}/pdf`),
};

export default OrderService;
