export type TableKind = 'loads' | 'payments' | 'barrels';

const WHO = { supplier: 'Supplier', firstName: 'Supplier’s first name' };
const WHEN = { date: 'Date', year: 'Year', month: 'Month' };

/** What a column can hold in each kind of table, as the user is offered it. */
export const ROLES = {
  loads: {
    ...WHEN,
    time: 'Time',
    ...WHO,
    volume: 'Volume of sap',
    supplierVolume: 'Volume from the supplier in its heading',
    unit: 'Unit of the volume',
    trips: 'Number of loads of that volume',
    brix: 'Brix',
    rate: 'Rate',
    rateBasis: 'Rate basis',
    value: 'Value of the load',
    paid: 'Paid: an amount or a mark',
    paidOn: 'Date paid',
    method: 'Payment method',
    note: 'Note',
  },
  payments: { ...WHEN, ...WHO, paid: 'Amount paid', method: 'Method or note' },
  barrels: {
    ...WHEN,
    lot: 'Lot code',
    drum: 'Drum number',
    grade: 'Grade',
    light: 'Light transmittance',
    brix: 'Brix',
    gross: 'Gross weight',
    tare: 'Tare',
    net: 'Net weight',
    syrup: 'Volume of syrup',
    status: 'Status',
    storedOn: 'Date stored',
    shippedOn: 'Date shipped',
    destination: 'Destination',
    price: 'Price by weight',
    value: 'Value of the barrel',
    note: 'Note',
  },
};

export type Role = { [Kind in TableKind]: keyof (typeof ROLES)[Kind] }[TableKind];

/** Several columns may have these. */
export const REPEATABLE_ROLES = new Set<Role>(['volume', 'supplierVolume', 'method', 'note']);
