import { FIXTURE_DATE, harbourKitchen } from './businesses';
import type { DocLine, DocumentDetail, ReservationItem } from '../../src/api/generated';

const seaBassLine: DocLine = {
  productName: 'Sea bass, whole',
  sku: null,
  qty: '40',
  unit: 'kg',
  unitPrice: '14.80',
  taxRate: '9',
  allowanceAmount: null,
  chargeAmount: null,
  lineTotal: '592.00',
};

const eInvoice: DocumentDetail = {
  id: 'document-e-invoice',
  kind: 'e_invoice',
  status: 'received',
  number: 'NS-27-0142',
  counterparty: 'Northshore Seafood',
  counterpartyType: 'supplier',
  counterpartyTaxId: null,
  date: FIXTURE_DATE,
  dueDate: '2027-02-07',
  branchId: harbourKitchen.id,
  branchName: harbourKitchen.name,
  total: '678.17',
  currency: 'EUR',
  isCreditNote: false,
  raisedBy: null,
  inField: false,
  bankAccounts: [],
  note: null,
  lines: [
    seaBassLine,
    {
      ...seaBassLine,
      productName: 'Wrapping paper',
      qty: '2500',
      unit: null,
      unitPrice: '0.0124',
      lineTotal: '31.00',
    },
  ],
  totals: {
    subtotal: '623.00',
    allowances: [{ reason: null, amount: '10.00' }],
    charges: [],
    netTotal: '613.00',
    taxes: [],
    taxTotal: '55.17',
    grossTotal: '668.17',
    withholdingAmount: null,
    prepaidAmount: null,
    thirdPartyAmount: null,
    roundingAmount: null,
  },
  totalRows: [
    { label: 'Subtotal', amount: '623.00' },
    { label: 'Allowance', amount: '-10.00' },
    { label: 'Tax', amount: '55.17' },
  ],
  checks: [],
  checkCount: 0,
  linkedDocument: null,
  canDecide: false,
  decidedBy: null,
  decidedAt: null,
  rejectReason: null,
  viewHtml:
    '<div style="background-color:white;padding:16px"><h2>Northshore Seafood</h2><p>Total due EUR 678.17</p></div>',
};

const approvedInvoice: DocumentDetail = {
  ...eInvoice,
  id: 'document-approved',
  kind: 'supplier_invoice',
  status: 'approved',
  counterparty: 'Valley Dairy',
  number: 'VD-88213',
  date: '2027-01-02',
  total: '412.60',
  lines: [],
  totalRows: [],
  viewHtml: null,
};

export const pendingInvoice: DocumentDetail = {
  ...eInvoice,
  id: 'document-pending',
  kind: 'supplier_invoice',
  status: 'pending_approval',
  canDecide: true,
  linkedDocument: eInvoice,
  checkCount: 4,
  checks: [
    {
      type: 'price_increase',
      lineIndex: 0,
      productName: 'Sea bass, whole',
      unit: 'kg',
      unitPrice: '14.80',
      previousUnitPrice: '12.98',
      changePercent: '14.0',
      previousDocument: approvedInvoice,
    },
    {
      type: 'bank_account_changed',
      bankAccount: 'NL11BANK4410',
      previousBankAccounts: ['NL22BANK0937'],
    },
    { type: 'probable_duplicate', match: 'same_number', otherDocument: approvedInvoice },
    { type: 'totals_mismatch', field: 'total', statedAmount: '678.17', calculatedAmount: '668.17' },
  ],
};

export const linkedEInvoice: DocumentDetail = { ...eInvoice, linkedDocument: pendingInvoice };

const fieldOrder: DocumentDetail = {
  ...approvedInvoice,
  id: 'document-order',
  kind: 'order',
  status: 'received',
  raisedBy: 'Driver 2',
  inField: true,
};

export const documents: DocumentDetail[] = [
  linkedEInvoice,
  pendingInvoice,
  approvedInvoice,
  fieldOrder,
  {
    ...fieldOrder,
    id: 'document-delivery-note',
    kind: 'delivery_note',
    total: null,
    currency: null,
  },
  { ...fieldOrder, id: 'document-return', kind: 'return' },
];

export const reservation: ReservationItem = {
  id: 'reservation-1',
  branchId: harbourKitchen.id,
  branchName: harbourKitchen.name,
  tableId: 'table-5',
  tableName: 'T5',
  guestName: 'A. Bakker',
  partySize: 4,
  at: '2027-01-08T19:00:00Z',
  businessDate: FIXTURE_DATE,
  status: 'booked',
};
