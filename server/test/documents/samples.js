import { lineAmount, orderTotals } from '../../../domain/totals.js';
import { readSignature } from '../../src/documents/signatureImage.js';
import { signaturePng } from '../support/signatures.js';

export const sampleCompany = {
  name: 'Sample Heating Ltd',
  address: '4 Foundry Lane\nExampleton EX1 2AB',
  phone: '01632 960123',
  vat_number: 'GB 123 4567 89',
  currency: 'EUR',
  language: 'en',
  time_zone: 'Europe/Madrid',
};

const png = await readSignature(await signaturePng());

export const service = (name, qty, unit_price) => ({
  name,
  qty,
  unit_price,
  amount: lineAmount(qty, unit_price),
});

export const part = (name, qty, unitPrice, details) => ({
  ...service(name, qty, unitPrice),
  sku: 'SKU-1',
  unit: 'pcs',
  ...details,
});

export const trip = (km, rate) => ({ km, rate, cost: lineAmount(km, rate) });

/** What `renderServiceRecord` takes. The order's own fields are changed at the top level. */
export const sampleRecord = ({ company, customer, device, signature, ...changes } = {}) => {
  const order = {
    number: '2027-0042',
    order_date: '2027-03-08',
    started_at: '2027-03-09T08:05:00.000Z',
    completed_at: '2027-03-09T09:40:00.000Z',
    description:
      'No hot water since Sunday. The display shows F28 and the pressure keeps dropping.',
    work_note: 'Replaced both electrodes and recharged the expansion vessel to 1.0 bar.',
    is_warranty: false,
    vat_rate: '20',
    assignee: { name: 'Tomas Novak' },
    customer: {
      name: 'Mara Lindqvist',
      address: '12 Orchard Road\nExampleton EX4 7QT',
      phone: '01632 960456',
      ...customer,
    },
    device: {
      type: 'boiler',
      make: 'Acme',
      model: 'Combi 30',
      serial: 'AC-2291-0457',
      install_date: '2022-06-30',
      warranty_end: '2027-06-30',
      site_address: '',
      ...device,
    },
    parts: [part('Ignition electrode', '2', '15.00')],
    services: [service('Fault finding and repair', '1', '60.00')],
    travel: [trip('40', '0.50')],
    ...changes,
  };
  return {
    company: { ...sampleCompany, ...company },
    order: { ...order, ...orderTotals(order) },
    signature: {
      png,
      signer_name: 'M. Lindqvist',
      signed_at: '2027-03-09T09:38:00Z',
      ...signature,
    },
  };
};
