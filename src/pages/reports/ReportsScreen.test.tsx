import { screen } from '@testing-library/react-native';

import { buildRestrictedPermissions, buildTokens } from '../../../dev/fakeServer/auth';
import { harbourGroup } from '../../../dev/fakeServer/businesses';
import { FakeServer } from '../../../dev/fakeServer/FakeServer';
import { salesByDay } from '../../../dev/fakeServer/reports';
import { fillField, pressButton, pressControl, renderApp } from '../../../dev/testing/renderApp';

async function openCatalog(options?: Parameters<typeof renderApp>[0]) {
  const { server } = await renderApp(options);
  await pressControl('tab', 'Reports');
  return server;
}

describe('the report catalog', () => {
  it('has a sub-tab only for the categories that contain a report', async () => {
    await openCatalog();

    expect(screen.getByRole('tab', { name: 'Product' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Profit/Loss' })).toBeNull();
  });

  it('finds a report by words of its description, in any order and case', async () => {
    await openCatalog();

    fillField('Search reports', ' SELLERS best');

    expect(screen.getByText('Top products')).toBeOnTheScreen();
    expect(screen.queryByText('Sales by day')).toBeNull();
  });

  it('shows "No reports match" when the search finds nothing', async () => {
    await openCatalog();

    fillField('Search reports', 'weather');

    expect(screen.getByText('No reports match')).toBeOnTheScreen();
  });

  it('lists a report whose icon and category are unknown', async () => {
    const server = new FakeServer();
    const report = { ...salesByDay, title: 'Rota cost', icon: 'rota', category: 'labour' };
    server.setHandler('GET /reports', () => ({ items: [report], nextCursor: null }));

    await openCatalog({ server });

    expect(screen.getByRole('heading', { name: 'Other' })).toBeOnTheScreen();
    expect(screen.getByText('Rota cost')).toBeOnTheScreen();
  });

  it('lists an opened report under Recently used', async () => {
    await openCatalog();

    await pressButton(/Top products/);
    await pressButton('Back');

    expect(screen.getByText('Recently used')).toBeOnTheScreen();
    expect(screen.getAllByText('Top products')).toHaveLength(2);
  });

  it("does not list another user's recent reports", async () => {
    await openCatalog();
    await pressButton(/Top products/);
    screen.unmount();

    await openCatalog({ session: { ...buildTokens(harbourGroup.id), userId: 'other-user' } });

    expect(screen.getAllByText('Top products')).toHaveLength(1);
  });

  it('loads after Try again when the first request failed', async () => {
    const server = new FakeServer();
    server.setFailure(500, 'GET /reports');
    await openCatalog({ server });
    server.clearFailures();

    await pressButton('Try again');

    expect(screen.getByText('Sales by day')).toBeOnTheScreen();
  });
});

it('keeps the dates for the next report on a phone', async () => {
  await openCatalog();
  await pressButton(/Top products/);
  await pressButton('Dates: Last 30 days');
  await pressControl('radio', 'Last month');
  await pressButton('Back');

  await pressButton(/Sales by day/);

  expect(screen.getByRole('button', { name: 'Dates: Last month' })).toBeOnTheScreen();
});

describe('with profit.view for fewer branches than report.run', () => {
  function openRestrictedCatalog() {
    const server = new FakeServer();
    const profitReport = {
      ...salesByDay,
      id: 'profit-and-loss',
      title: 'Profit and loss',
      permissions: ['profit.view'],
    };
    server.setHandler('GET /reports', () => ({
      items: [salesByDay, profitReport],
      nextCursor: null,
    }));
    server.setHandler('GET /permissions', () =>
      buildRestrictedPermissions('profit.view', 'branch-kitchen'),
    );
    return openCatalog({ server });
  }

  it('offers only those branches in a profit report', async () => {
    await openRestrictedCatalog();
    await pressButton(/Profit and loss/);

    await pressButton(/^Branch:/);

    expect(screen.getByRole('radio')).toHaveTextContent('Harbour Kitchen');
  });

  it('does not carry another branch over to a profit report', async () => {
    const server = await openRestrictedCatalog();
    await pressButton(/Sales by day/);
    await pressButton(/^Branch:/);
    await pressControl('radio', 'Station Café');
    await pressButton('Back');

    await pressButton(/Profit and loss/);

    expect(server.listRequests('POST /reports/:id/runs').at(-1)).toMatchObject({
      params: { id: 'profit-and-loss' },
      body: { branchId: null },
    });
  });
});

describe('on a tablet', () => {
  it('shows the result beside the catalog', async () => {
    await openCatalog({ device: 'tablet' });

    await pressButton(/Top products/);

    expect(screen.getByRole('button', { name: /Top products/ })).toBeSelected();
    expect(screen.getByLabelText('Turnover: €12,727.50')).toBeOnTheScreen();
  });

  it('keeps the dates and drops the parameters when another report is selected', async () => {
    const server = await openCatalog({ device: 'tablet' });
    await pressButton(/Top products/);
    await pressButton('Dates: Last 30 days');
    await pressControl('radio', 'Yesterday');
    await pressButton('Show: Whole list');
    await pressControl('radio', 'Top 5');

    await pressButton(/Sales by day/);

    expect(server.listRequests('POST /reports/:id/runs').at(-1)?.body).toEqual({
      from: '2027-01-07',
      to: '2027-01-07',
      branchId: null,
      parameters: {},
    });
  });
});
