import {
  api,
  type DocumentPage,
  type ListDocumentsApiArg,
  type ListReservationsApiArg,
  type ReservationPage,
} from './generated';
import { type Cursor, CURSOR_PAGINATION } from './usePagedQuery';

const UPLOAD_TIMEOUT_MS = 120_000;

export const documentsApi = api
  .enhanceEndpoints({
    endpoints: {
      // The generated endpoint would send its multipart body as JSON.
      uploadDocument: {
        query: ({ bodyUploadDocument: { file, branchId } }) => {
          const body = new FormData();
          body.append('file', file);
          if (branchId) {
            body.append('branchId', branchId);
          }
          const headers = { 'Content-Type': 'multipart/form-data' };
          return {
            url: '/documents/upload',
            method: 'POST',
            body,
            headers,
            timeout: UPLOAD_TIMEOUT_MS,
          };
        },
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listDocumentPages: build.infiniteQuery<DocumentPage, ListDocumentsApiArg, Cursor>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam: cursor }) => ({
          url: '/documents',
          params: { ...queryArg, cursor },
        }),
        providesTags: ['documents'],
      }),
      listReservationPages: build.infiniteQuery<ReservationPage, ListReservationsApiArg, Cursor>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam: cursor }) => ({
          url: '/reservations',
          params: { ...queryArg, cursor },
        }),
        providesTags: ['reservations'],
      }),
    }),
  });
