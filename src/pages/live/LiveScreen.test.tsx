import { screen, within } from '@testing-library/react-native';

import { FakeServer } from '../../../dev/fakeServer/FakeServer';
import {
  buildOpenTable,
  buildTable,
  buildTableEvent,
  CAFE_FIELDS,
  kitchenTotals,
  openReceipt,
  openTill,
  preparingOrder,
} from '../../../dev/fakeServer/live';
import {
  advanceTime,
  flushRequests,
  pressButton,
  pressControl,
  type RenderOptions,
} from '../../../dev/testing/renderApp';
import { renderConnectedApp } from '../../../dev/testing/renderConnectedApp';
import type { TableState } from '../../api/generated';
import * as pressables from '../../components/ScalePressable';

async function renderLive(subTab = 'Tables', options: RenderOptions = {}) {
  const app = await renderConnectedApp({ permissions: ['live.view'], ...options });
  await pressControl('tab', subTab);
  return app;
}

function buildTablePage(items: TableState[]) {
  return { items, nextCursor: null, totals: kitchenTotals, branchTotals: [kitchenTotals] };
}

describe('Tables', () => {
  it.each([
    'T1, Open, €86.50, 42 min',
    'T2, Bill requested, €142.00, 78 min',
    'T3, Free',
    'T5, Reserved, 20:00, 4 guests',
    'On open tables: €664.00',
    'Occupied: 7 of 12',
    'Longest open: 96 min',
  ])('shows "%s"', async (label) => {
    await renderLive();

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('keeps counting the minutes of an open table', async () => {
    await renderLive();

    await advanceTime(120_000);

    expect(screen.getByLabelText('T1, Open, €86.50, 44 min')).toBeOnTheScreen();
  });

  it('shows a listed table that a till opens without requesting the list', async () => {
    const { server, emitEvent } = await renderLive();
    server.setFailure('hang', 'GET /tables');

    await emitEvent(buildTableEvent(buildOpenTable('T3', '13.40', 0)));

    expect(screen.getByLabelText('T3, Open, €13.40, 0 min')).toBeOnTheScreen();
  });

  it('adds the tile of a new table without a manual refresh', async () => {
    const { server, emitEvent } = await renderLive();
    const table = buildOpenTable('T20', '13.40', 0);
    server.setHandler('GET /tables', () => buildTablePage([table]));

    await emitEvent(buildTableEvent(table));

    expect(screen.getByLabelText('T20, Open, €13.40, 0 min')).toBeOnTheScreen();
  });

  it('drops the tile of a removed table', async () => {
    const { server, emitEvent } = await renderLive();
    server.setHandler('GET /tables', () => buildTablePage([buildTable('T1')]));

    await emitEvent(buildTableEvent(buildTable('T3'), true));

    expect(screen.queryByText('T3')).not.toBeOnTheScreen();
  });

  it('re-renders only the tile of the updated table', async () => {
    const { emitEvent } = await renderLive();
    const renderPressable = jest.spyOn(pressables, 'ScalePressable');
    await emitEvent(buildTableEvent(buildOpenTable('T4', '45.00', 12)));

    const labels = renderPressable.mock.calls.map(([props]) => props['aria-label'] ?? '');
    renderPressable.mockRestore();

    expect(labels.filter((label) => /^T\d/.test(label))).toEqual(['T4, Open, €45.00, 12 min']);
  });

  it('keeps an update that arrives while an older response is pending', async () => {
    const server = new FakeServer();
    const stalePage = buildTablePage([buildTable('T3')]);
    server.setHandler(
      'GET /tables',
      () => new Promise((resolve) => setTimeout(resolve, 2_000, stalePage)),
    );
    const { emitEvent } = await renderLive('Tables', { server });
    await advanceTime(2_500);
    const table = buildOpenTable('T3', '13.40', 0);
    server.setHandler('GET /tables', () => buildTablePage([table]));

    await emitEvent(buildTableEvent(table));
    await advanceTime(2_500);
    await flushRequests();

    expect(screen.getByLabelText('T3, Open, €13.40, 0 min')).toBeOnTheScreen();
  });

  it("shows the server's new total after a table update", async () => {
    const { server, emitEvent } = await renderLive();
    server.setHandler('GET /tables/totals', () => ({ ...kitchenTotals, openAmount: '677.40' }));

    await emitEvent(buildTableEvent(buildOpenTable('T3', '13.40', 0)));

    expect(screen.getByLabelText('On open tables: €677.40')).toBeOnTheScreen();
  });

  it('does not refetch a filtered list for a table of another branch', async () => {
    const { server, emitEvent } = await renderLive();
    await pressButton(/^Branch:/);
    await pressControl('radio', 'Harbour Kitchen');
    // The unfiltered list stays in the query cache for 60 seconds.
    await advanceTime(61_000);
    const requestCount = server.listRequests('GET /tables').length;

    await emitEvent(buildTableEvent({ ...buildOpenTable('C1', '5.00', 0), ...CAFE_FIELDS }));

    expect(server.listRequests('GET /tables')).toHaveLength(requestCount);
  });

  it('hides free and reserved tables under Open', async () => {
    await renderLive();

    await pressButton('Open 7');

    expect(screen.getAllByLabelText(/^T\d+,/)).toHaveLength(7);
  });

  it('shows the empty state for a branch without tables', async () => {
    await renderLive();

    await pressButton(/^Branch:/);
    await pressControl('radio', 'Station Café');

    expect(screen.getByText('No open tables')).toBeOnTheScreen();
  });
});

describe('receipt lines', () => {
  it('opens the receipt of a pressed table', async () => {
    await renderLive();

    await pressButton(/^T1,/);

    expect(screen.getByText('Grilled sea bass')).toBeOnTheScreen();
    expect(screen.getByLabelText('Discount: −€6.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total: €86.50')).toBeOnTheScreen();
  });

  it('strikes out the amount of a deleted line', async () => {
    await renderLive();

    await pressButton(/^T1,/);

    expect(screen.getByText('€29.00')).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  it('shows every receipt of a split bill', async () => {
    const { emitEvent } = await renderLive();
    await emitEvent(
      buildTableEvent({ ...buildOpenTable('T1', '173.00', 42), receiptIds: ['first', 'second'] }),
    );

    await pressButton(/^T1,/);

    expect(screen.getAllByLabelText('Total: €86.50')).toHaveLength(2);
  });

  it('follows the payment of the displayed receipt', async () => {
    const { server, emitEvent } = await renderLive();
    await pressButton(/^T1,/);
    server.setHandler('GET /receipts/:id', () => ({ ...openReceipt, status: 'closed' }));

    await emitEvent(buildTableEvent(buildTable('T1')));

    expect(screen.getByLabelText('Status: Paid')).toBeOnTheScreen();
  });

  it('stands beside the tables on a tablet', async () => {
    await renderLive('Tables', { device: 'tablet' });

    await pressButton(/^T1,/);

    expect(screen.getByRole('button', { name: /^T1,/ })).toBeSelected();
    expect(screen.getByText('Grilled sea bass')).toBeOnTheScreen();
  });
});

describe('Takeaway', () => {
  it('shows the waiting time, amount and status of an order', async () => {
    await renderLive('Takeaway');

    expect(screen.getByRole('button', { name: /HK-20440/ })).toHaveTextContent(
      /Waiting 14 min€31\.50Preparing/,
    );
  });

  it('follows a status change', async () => {
    const { emitEvent } = await renderLive('Takeaway');

    await emitEvent({ name: 'takeaway:update', payload: { ...preparingOrder, status: 'ready' } });

    expect(screen.getByRole('button', { name: /HK-20440/ })).toHaveTextContent(/Ready/);
  });
});

describe('Tills', () => {
  it('shows the cashier, last contact, shift total and state of a till', async () => {
    await renderLive('Tills');

    expect(screen.getByRole('button', { name: /Till 1/ })).toHaveTextContent(
      /Cashier 4\sLast seen 19:40€2,480\.10Open/,
    );
  });

  it('flags a till that becomes silent', async () => {
    const { emitEvent } = await renderLive('Tills');

    await emitEvent({ name: 'till:update', payload: { ...openTill, isSilent: true } });

    expect(
      within(screen.getByRole('alert')).getByText('1 till is not reporting'),
    ).toBeOnTheScreen();
  });

  it('shows the cash difference of a closed shift', async () => {
    await renderLive('Tills');

    await pressButton(/Counter/);

    expect(screen.getByLabelText('Difference: −€4.50')).toBeOnTheScreen();
  });
});

it.each([
  ['Tables', 'GET /tables', 'Your tables could not be loaded.'],
  ['Takeaway', 'GET /takeaway', 'Your takeaway orders could not be loaded.'],
  ['Tills', 'GET /tills', 'Your tills could not be loaded.'],
])('%s shows an error when %s fails', async (subTab, route, message) => {
  const server = new FakeServer();
  server.setFailure(500, route);

  await renderLive(subTab, { server });

  expect(screen.getByText(message)).toBeOnTheScreen();
});
