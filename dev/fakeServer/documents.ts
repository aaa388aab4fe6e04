import { account } from './auth';
import { FIXTURE_TIME } from './businesses';
import {
  documents as initialDocuments,
  linkedEInvoice,
  pendingInvoice,
  reservation,
} from './documentRecords';
import type { RouteTable } from './types';
import type {
  DocumentDetail,
  DocumentPage,
  PendingDocumentCount,
  RejectionInput,
  ReservationPage,
  UploadedDocument,
} from '../../src/api/generated';

export function createDocumentsRoutes(): RouteTable {
  let documents = initialDocuments;

  function decideInvoice(decision: Partial<DocumentDetail>): DocumentDetail {
    const invoice = {
      ...pendingInvoice,
      ...decision,
      canDecide: false,
      checks: [],
      checkCount: 0,
      decidedBy: account.user.name,
      decidedAt: FIXTURE_TIME,
    };
    documents = documents.map((document) => (document.id === invoice.id ? invoice : document));
    return invoice;
  }

  return {
    'GET /documents': ({ params: { kind, status } }): DocumentPage => ({
      items: documents.filter(
        (document) => document.kind === kind && (!status || document.status === status),
      ),
      nextCursor: null,
    }),
    'GET /documents/pending-count': (): PendingDocumentCount => ({
      count: documents.filter((document) => document.canDecide).length,
    }),
    'GET /documents/:id': ({ params }) => documents.find((document) => document.id === params.id),
    'POST /documents/:id/approve': () => decideInvoice({ status: 'approved' }),
    'POST /documents/:id/reject': ({ body }) =>
      decideInvoice({ status: 'rejected', rejectReason: (body as RejectionInput).reason }),
    'POST /documents/upload': (): UploadedDocument => ({
      ...linkedEInvoice,
      alreadyImported: true,
    }),
    'GET /reservations': (): ReservationPage => ({ items: [reservation], nextCursor: null }),
  };
}
