import type { Route } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    AddLoad: { supplierId?: string } | undefined;
    Load: { id: string };
    Receipt: { loadId: string };
    /** `offeredRate` comes from `encodeRate`, and asks which supplier is to have that rate. */
    Suppliers: { offeredRate?: string } | undefined;
    Supplier: { id: string };
    Statement: { supplierId: string };
    /** Without `id`, a new payment. */
    Payment: { supplierId: string; id?: string };
    Export: undefined;
  }
}

const loadScreen: Route['load'] = () => import('./LoadScreen');

export const logRoutes: Route[] = [
  { name: 'AddLoad', path: 'add-load', load: loadScreen },
  { name: 'Load', path: 'loads/:id', load: loadScreen, readOnly: 'too' },
  { name: 'Receipt', path: 'loads/:loadId/receipt', load: () => import('./ReceiptScreen'), readOnly: 'too' },
  { name: 'Suppliers', path: 'suppliers', load: () => import('./SuppliersScreen'), readOnly: 'too' },
  { name: 'Supplier', path: 'suppliers/:id', load: () => import('./SupplierScreen'), readOnly: 'too' },
  {
    name: 'Statement',
    path: 'suppliers/:supplierId/statement',
    load: () => import('./StatementScreen'),
    readOnly: 'too',
  },
  { name: 'Payment', path: 'suppliers/:supplierId/payment', load: () => import('./PaymentScreen') },
  { name: 'Export', path: 'export', load: () => import('./ExportScreen') },
];
