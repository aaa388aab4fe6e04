import { screen } from '@testing-library/react-native';

import { stationCafe } from '../../../dev/fakeServer/businesses';
import { FakeServer } from '../../../dev/fakeServer/FakeServer';
import { openTill } from '../../../dev/fakeServer/live';
import { branchSummaries, daySummary } from '../../../dev/fakeServer/sales';
import {
  advanceTime,
  fillField,
  flushRequests,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import type { SalesSummary } from '../../api/generated';

function renderWithSummary(fields: Partial<SalesSummary>) {
  const server = new FakeServer();
  server.setHandler('GET /summary', () => ({ ...daySummary, ...fields }));
  return renderApp({ server });
}

function getLastParams(server: FakeServer, route = 'GET /summary') {
  return server.listRequests(route).at(-1)?.params;
}

describe('Overview', () => {
  it.each([
    'Up 8.4%',
    'Down 2.1%',
    'Receipts: 412',
    'Average receipt: €30.31',
    'On open tables: €664.00',
  ])('shows "%s"', async (label) => {
    await renderApp();

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it("states the comparison time in the business's time zone", async () => {
    await renderApp();

    expect(screen.getByText('Compared up to 19:40')).toBeOnTheScreen();
  });

  it('shows a dash when there is no previous turnover', async () => {
    await renderWithSummary({ prevTurnover: '0.00', changePercent: null });

    expect(screen.getByLabelText('Nothing to compare with')).toHaveTextContent('—');
  });

  it('refreshes the turnover and the payment split when switching to Week', async () => {
    await renderApp();

    await pressControl('radio', 'Week');

    expect(screen.getByText('€53,786.40')).toBeOnTheScreen();
    expect(screen.getByLabelText('Card: €36,786.40')).toBeOnTheScreen();
  });

  it('lists a negative payment share with its sign', async () => {
    await renderWithSummary({ other: '-0.02' });

    expect(screen.getByLabelText('Other: −€0.02')).toBeOnTheScreen();
  });

  it('warns that a silent till can make the totals incomplete', async () => {
    const till = {
      id: 'till',
      name: 'Bar',
      branchId: 'branch',
      branchName: 'Quay',
      lastSeenAt: null,
    };

    await renderWithSummary({ silentTills: [till] });

    expect(screen.getByText('Bar at Quay is not reporting')).toBeOnTheScreen();
  });

  it('requests the selected branch', async () => {
    const { server } = await renderApp();

    await pressButton('Branch: All branches');
    await pressControl('radio', 'Station Café');

    expect(getLastParams(server)).toEqual({ period: 'day', branchId: stationCafe.id });
  });

  it("hides the previous branch's open-table amount while the new one loads", async () => {
    const { server } = await renderApp();
    server.setFailure('hang', 'GET /tables/totals');

    await pressButton('Branch: All branches');
    await pressControl('radio', 'Station Café');

    expect(screen.getByLabelText('On open tables: —')).toBeOnTheScreen();
  });

  it('steps to the previous period', async () => {
    const { server } = await renderApp();

    await pressButton('Previous day');

    expect(getLastParams(server)?.date).toBe('2027-01-07');
  });

  it('requests a picked date', async () => {
    const { server } = await renderApp();

    await pressButton(/Pick a date/);
    fillField('Date (YYYY-MM-DD)', '2010-12-08');
    await pressButton('Done');

    expect(getLastParams(server)?.date).toBe('2010-12-08');
  });

  it('shows the figures of a pressed hour', async () => {
    await renderApp();

    await pressButton(/^09:00/);

    expect(screen.getByText('09:00 · €540.00 · 18 receipts')).toBeOnTheScreen();
  });

  it('loads the hours of a pressed day', async () => {
    const { server } = await renderApp();
    await pressControl('radio', 'Week');

    await pressButton(/^Tue 5 Jan/);

    expect(getLastParams(server, 'GET /hourly')?.date).toBe('2027-01-05');
  });

  it('shows how the turnover adds up', async () => {
    await renderApp();

    await pressButton(/how it adds up/);

    expect(screen.getByLabelText('Discounts: −€182.00')).toBeOnTheScreen();
  });

  it('leads from a period without sales to the last date with sales', async () => {
    const breakdown = { ...daySummary.breakdown, refunds: '0.00' };
    const { server } = await renderWithSummary({
      receiptCount: 0,
      breakdown,
      lastSaleDate: '2010-12-23',
    });

    await pressButton('Show 23 Dec 2010');

    expect(getLastParams(server)?.date).toBe('2010-12-23');
  });

  it('refetches when a new business day starts', async () => {
    const { server } = await renderApp();

    jest.setSystemTime(new Date('2027-01-08T23:00:00Z'));
    await advanceTime(15_000);
    await flushRequests();

    expect(server.listRequests('GET /summary')).toHaveLength(2);
  });
});

describe('Branches', () => {
  it('loads nothing until the sub-tab is opened', async () => {
    const { server } = await renderApp();

    expect(server.listRequests('GET /summary/branches')).toEqual([]);
  });

  it('sorts the table by the pressed column', async () => {
    await renderApp();
    await pressControl('tab', 'Branches');

    await pressButton('Sort by Receipts');

    expect(screen.getAllByRole('row')[0]).toHaveTextContent(/^Station Café/);
  });

  it("does not label a single branch's figures as All branches", async () => {
    const { server } = await renderApp();
    server.setHandler('GET /summary/branches', () => ({
      ...branchSummaries,
      items: branchSummaries.items.slice(0, 1),
    }));

    await pressControl('tab', 'Branches');

    expect(screen.getByRole('row')).toHaveTextContent(/^Harbour Kitchen/);
  });

  it('leads to a silent till that the branch filter excludes', async () => {
    const { server } = await renderApp();
    server.setHandler('GET /summary/branches', () => ({
      ...branchSummaries,
      silentTills: [openTill],
    }));
    await pressButton('Branch: All branches');
    await pressControl('radio', 'Station Café');
    await pressControl('tab', 'Branches');

    await pressButton(/Till 1 at Harbour Kitchen is not reporting/);

    expect(screen.getByText('Till 1')).toBeOnTheScreen();
  });

  it('stands beside the overview on a tablet', async () => {
    await renderApp({ device: 'tablet' });

    expect(screen.getByText('Turnover by branch')).toBeOnTheScreen();
  });
});
