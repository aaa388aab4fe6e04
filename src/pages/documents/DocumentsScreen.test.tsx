import { fireEvent, screen, within } from '@testing-library/react-native';
import range from 'lodash/range';

import { pendingInvoice } from '../../../dev/fakeServer/documentRecords';
import { FakeServer } from '../../../dev/fakeServer/FakeServer';
import { HttpError } from '../../../dev/fakeServer/types';
import {
  advanceTime,
  fillField,
  flushRequests,
  pressButton,
  pressControl,
  renderApp,
  type RenderOptions,
} from '../../../dev/testing/renderApp';

async function openSubTab(name: string, options?: RenderOptions) {
  const app = await renderApp(options);
  await pressControl('tab', 'Documents');
  await pressControl('tab', name);
  return { ...app, getListParams: () => app.server.listRequests('GET /documents').at(-1)?.params };
}

async function openPendingInvoice(options?: RenderOptions) {
  const app = await openSubTab('Supplier invoices', options);
  await pressButton(/Northshore Seafood/);
  return app;
}

async function approveInvoice() {
  await pressButton('Approve');
  fireEvent.press(
    within(screen.getByLabelText('Approve this invoice?')).getByRole('button', { name: 'Approve' }),
  );
  await flushRequests();
}

async function rejectInvoice(reason: string) {
  await pressButton('Reject');
  fillField('Reason', reason);
  await pressButton('Reject invoice');
}

describe('lists', () => {
  it('opens the invoices to approve from the Dashboard', async () => {
    const { server } = await renderApp();

    await pressButton('To approve: 1');

    expect(server.listRequests('GET /documents').map(({ params }) => params)).toEqual([
      { kind: 'supplier_invoice', status: 'pending_approval' },
    ]);
  });

  it('filters by status', async () => {
    const { getListParams } = await openSubTab('Orders');

    await pressButton('Status: Any status');
    await pressControl('radio', 'Closed');

    expect(getListParams()).toEqual({ kind: 'order', status: 'closed' });
  });

  it('filters by date', async () => {
    const { getListParams } = await openSubTab('Orders');

    await pressButton('Dates: Any date');
    await pressControl('radio', 'Last month');

    expect(getListParams()).toEqual({ kind: 'order', from: '2026-12-01', to: '2026-12-31' });
  });

  it('searches by name or number', async () => {
    const { getListParams } = await openSubTab('Orders');
    await pressButton('Search');

    fillField('Name or number', ' valley ');
    await advanceTime(300);
    await flushRequests();

    expect(getListParams()?.search).toBe('valley');
  });

  it('shows who raised an order in the field', async () => {
    await openSubTab('Orders');

    expect(screen.getByText(/Driver 2 · In the field/)).toBeOnTheScreen();
  });

  it('shows "No documents" for an empty list', async () => {
    await openSubTab('Cancellations');

    expect(screen.getByText('No documents')).toBeOnTheScreen();
  });

  it("lists a reservation with the business's local time", async () => {
    await openSubTab('Reservations');

    expect(screen.getByText('20:00')).toBeOnTheScreen();
  });

  it('mounts only the first rows of a 5,000-row list', async () => {
    const server = new FakeServer();
    const items = range(5000).map((index) => ({ ...pendingInvoice, id: `document-${index}` }));
    server.setHandler('GET /documents', () => ({ items, nextCursor: null }));

    await openSubTab('E-invoices', { server });

    expect(screen.getAllByText('Northshore Seafood').length).toBeLessThan(30);
  });

  it('shows the list beside the detail on a tablet', async () => {
    await openPendingInvoice({ device: 'tablet' });

    expect(screen.getByRole('button', { name: /Northshore Seafood/ })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it.each([
    '2,500 × €0.0124 · tax 9%',
    '−€10.00',
    '€14.80 per kg, up from €12.98 on 2 Jan',
    'Ends 4410. Earlier invoices used 0937.',
    'The invoice of 2 Jan for €412.60 has the same number.',
    'The total says €678.17, but its parts come to €668.17.',
  ])('shows "%s"', async (expectedText) => {
    await openPendingInvoice();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('renders the invoice view of an e-invoice', async () => {
    await openSubTab('E-invoices');

    await pressButton(/Northshore Seafood/);

    expect(screen.getByText('Total due EUR 678.17')).toBeOnTheScreen();
  });

  it('shares an e-invoice as a PDF', async () => {
    const { services } = await openSubTab('E-invoices');
    await pressButton(/Northshore Seafood/);

    await pressButton('Share PDF');

    expect(services.fileSharing.sharePdf).toHaveBeenCalledWith({
      title: 'NS-27-0142 Northshore Seafood',
      html: pendingInvoice.viewHtml,
    });
  });
});

describe('decision', () => {
  it('shows who approved the invoice', async () => {
    await openPendingInvoice();

    await approveInvoice();

    expect(screen.getByLabelText('Approved by: Account Owner')).toBeOnTheScreen();
  });

  it.each([0, 2, 251])('blocks a rejection with a reason of %i characters', async (length) => {
    const { server } = await openPendingInvoice();

    await rejectInvoice('x'.repeat(length));

    expect(screen.getByText('Give a reason of 3 to 250 characters')).toBeOnTheScreen();
    expect(server.listRequests('POST /documents/:id/reject')).toEqual([]);
  });

  it('makes a rejected invoice read-only', async () => {
    await openPendingInvoice();

    await rejectInvoice('Wrong price');

    expect(screen.getByText('Rejected')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Approve|Reject)$/ })).not.toBeOnTheScreen();
  });

  it('keeps the reason when the sheet is closed and opened again', async () => {
    await openPendingInvoice();
    await pressButton('Reject');
    fillField('Reason', 'Wrong price');

    await pressButton('Close');
    await pressButton('Reject');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong price');
  });

  it('disables Reject invoice when the connection is lost', async () => {
    const { server } = await openPendingInvoice();
    server.setFailure('offline');

    await rejectInvoice('Wrong price');

    expect(screen.getByRole('button', { name: 'Reject invoice' })).toBeDisabled();
  });

  it('keeps the reason when the request fails', async () => {
    const { server } = await openPendingInvoice();
    server.setFailure(500);

    await rejectInvoice('Wrong price');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong price');
  });

  it("shows the other user's decision after losing a simultaneous one", async () => {
    const { server } = await openPendingInvoice();
    server.setHandler('POST /documents/:id/approve', () =>
      Promise.reject(new HttpError(409, 'already_decided')),
    );
    server.setHandler('GET /documents/:id', () => ({
      ...pendingInvoice,
      status: 'rejected',
      canDecide: false,
      decidedBy: 'Group Manager',
    }));

    await approveInvoice();

    expect(screen.getByLabelText('Rejected by: Group Manager')).toBeOnTheScreen();
  });

  it('disables Approve on a cached invoice while offline', async () => {
    const { server } = await openPendingInvoice();
    screen.unmount();
    server.setFailure('offline');

    await openPendingInvoice({ server });

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });
});

describe('upload', () => {
  it('is hidden without doc.upload', async () => {
    await openSubTab('E-invoices', { permissions: ['doc.view'] });

    expect(screen.queryByRole('button', { name: 'Add an e-invoice' })).not.toBeOnTheScreen();
  });

  it('opens the new invoice for approval', async () => {
    await openSubTab('E-invoices');
    await pressButton('Add an e-invoice');

    await pressButton('Choose file');

    expect(screen.getByText('Supplier invoice NS-27-0142')).toBeOnTheScreen();
  });

  it('ignores a second press while the file picker opens', async () => {
    const pickFile = jest.fn(() => new Promise<null>(() => undefined));
    await openSubTab('E-invoices', { services: { filePicker: { pickFile } } });
    await pressButton('Add an e-invoice');

    await pressButton('Choose file');
    await pressButton('Choose file');

    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  it('names the cause of a refused file', async () => {
    const { server } = await openSubTab('E-invoices');
    server.setHandler('POST /documents/upload', () =>
      Promise.reject(new HttpError(422, 'encrypted_pdf')),
    );
    await pressButton('Add an e-invoice');

    await pressButton('Choose file');

    expect(screen.getByRole('alert')).toHaveTextContent('The PDF is protected by a password.');
  });
});
