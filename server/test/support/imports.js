export const sendFile = (person, path, text) =>
  person.call('POST', `/imports/${path}`, Buffer.from(text), { 'content-type': 'text/csv' });

/** So many sample items, each with an opening stock of 3. */
export const stockFile = (count) =>
  [
    'sku,name,unit,qty,price',
    ...Array.from({ length: count }, (_, number) => `S-${number},Sample part ${number},pcs,3,9`),
  ].join('\n');
