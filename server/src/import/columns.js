import { searchText } from '../../../domain/search.js';

/** Without case, accents, spaces, punctuation or a unit in brackets: `Price (€)` is `price`. */
const plain = (text) => searchText([text.replace(/\([^()]*\)/g, '')]).replaceAll(' ', '');

const lookUp = (namesByValue) => {
  const values = new Map(
    Object.entries(namesByValue).flatMap(([value, names]) =>
      [value, ...names].map((name) => [plain(name), value]),
    ),
  );
  return (text) => values.get(plain(text));
};

/** Each field with its other headings, of which the first is the Spanish template's. */
const columns = (required, headings) => ({ required, headings, fieldOf: lookUp(headings) });

const PRICE = ['precio', 'precio unitario', 'precio neto', 'unit price', 'net price'];

export const COLUMNS = {
  customers: columns(['name', 'address'], {
    name: ['nombre', 'cliente', 'customer', 'customer name'],
    phone: ['teléfono', 'móvil', 'tel', 'telephone', 'phone number', 'mobile'],
    email: ['correo', 'correo electrónico', 'email address'],
    address: ['dirección', 'domicilio'],
    type: ['tipo', 'tipo de equipo', 'device type'],
    make: ['marca', 'fabricante', 'brand', 'manufacturer'],
    model: ['modelo'],
    serial: ['número de serie', 'nº de serie', 'nº serie', 'serie', 'serial number', 'serial no'],
    install_date: ['fecha de instalación', 'instalación', 'installation date', 'installed'],
    warranty_end: ['fin de garantía', 'garantía hasta', 'warranty end date', 'warranty until'],
    site_address: ['dirección del equipo', 'ubicación', 'site'],
    access_note: ['nota de acceso', 'acceso', 'access'],
  }),
  stock: columns(['sku', 'name', 'unit', 'price'], {
    sku: ['referencia', 'ref', 'código', 'code', 'part number', 'part no'],
    name: ['nombre', 'artículo', 'item', 'item name'],
    unit: ['unidad'],
    qty: ['cantidad', 'existencias', 'quantity', 'stock', 'opening stock'],
    min_qty: ['mínimo', 'cantidad mínima', 'stock mínimo', 'min', 'minimum', 'minimum quantity'],
    price: PRICE,
  }),
  services: columns(['name', 'price'], {
    name: ['nombre', 'servicio', 'service', 'service name'],
    price: PRICE,
  }),
};

export const deviceTypeOf = lookUp({
  boiler: ['caldera'],
  heat_pump: ['bomba de calor', 'aerotermia'],
});

/** A file to fill in: the headings alone, marked as UTF-8 so that Excel keeps it that way. */
export const template = (kind, language) => {
  const headings = Object.entries(COLUMNS[kind].headings);
  // Excel in Spanish splits on semicolons.
  const line =
    language === 'es'
      ? headings.map(([, [spanish]]) => spanish).join(';')
      : headings.map(([field]) => field).join(',');
  return `\ufeff${line}\r\n`;
};
