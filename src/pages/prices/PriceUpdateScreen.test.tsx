import { act, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { Linking } from 'react-native';

import { buildPermissions } from '../../../dev/fakeServer/auth';
import { FakeServer } from '../../../dev/fakeServer/FakeServer';
import { oliveOil } from '../../../dev/fakeServer/products';
import { HttpError } from '../../../dev/fakeServer/types';
import {
  advanceTime,
  fillField,
  flushRequests,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import type { BarcodeScannerProps } from '../../services/nativeViews';

const BARCODE = '2001234567893';
const BarcodeScanner = jest.fn<null, [BarcodeScannerProps]>(() => null);

function getScannerProps() {
  return BarcodeScanner.mock.lastCall?.[0];
}

async function openPriceUpdate() {
  const { server } = await renderApp({ services: { BarcodeScanner } });
  await pressButton('Price update');
  return server;
}

async function emitScan(barcode = BARCODE, frameCount = 1) {
  await act(async () => range(frameCount).forEach(() => getScannerProps()?.onScan(barcode)));
  await flushRequests();
}

async function openScannedProduct() {
  const server = await openPriceUpdate();
  await pressButton('Scan');
  await emitScan();
  return server;
}

async function savePrice(text: string) {
  fillField('New price', text);
  await pressButton('Save');
}

async function typeLookup(text: string) {
  fillField('Barcode or name', text);
  await advanceTime(300);
  await flushRequests();
}

describe('entry', () => {
  it('is hidden without price.edit', async () => {
    await renderApp({ permissions: ['sales.view', 'message.send'] });

    expect(screen.queryByText('Price update')).not.toBeOnTheScreen();
  });

  it('is hidden when price.edit covers only some branches', async () => {
    const server = new FakeServer();
    const { items } = buildPermissions(['sales.view', 'price.edit']);
    server.setHandler('GET /permissions', () => ({
      items: items.map((item) => ({ ...item, allBranches: false })),
    }));

    await renderApp({ server, device: 'tablet' });

    expect(screen.queryByText('Price update')).not.toBeOnTheScreen();
  });
});

describe('lookup', () => {
  it('makes one request for five camera callbacks', async () => {
    const server = await openPriceUpdate();
    await pressButton('Scan');

    await emitScan(BARCODE, 5);

    expect(server.listRequests('GET /products')).toHaveLength(1);
  });

  it('reads the same code again on the next scan', async () => {
    await openScannedProduct();
    await pressButton('Clear search');

    await pressButton('Scan');
    await emitScan();

    expect(screen.getByText('Olive oil 500 ml')).toBeOnTheScreen();
  });

  it('shows "Product not found" for an unknown barcode', async () => {
    await openPriceUpdate();

    await typeLookup('4000000000006');

    expect(screen.getByText('Product not found')).toBeOnTheScreen();
  });

  it('finds a dish by name', async () => {
    await openPriceUpdate();
    await typeLookup('lemon');

    await pressButton(/Lemon tart/);

    expect(screen.getByText('Desserts · cost €2.20')).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    await openPriceUpdate();
    await pressButton('Scan');

    await pressButton('Turn the torch on');

    expect(getScannerProps()?.isTorchOn).toBe(true);
  });
});

describe('with the camera permission denied', () => {
  beforeEach(async () => {
    await openPriceUpdate();
    await pressButton('Scan');
    await act(async () => getScannerProps()?.onPermissionDenied());
  });

  it('links to the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings');

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('still accepts a typed barcode', async () => {
    await typeLookup(BARCODE);

    expect(screen.getByText('Olive oil 500 ml')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('shows the margin before and after', async () => {
    await openScannedProduct();

    fillField('New price', '10,90');

    expect(screen.getByText('Margin 32.8% → 39.0%')).toBeOnTheScreen();
  });

  it('lists a 30% increase as applied', async () => {
    await openScannedProduct();

    await savePrice('12.87');

    expect(screen.getByText('€9.90 → €12.87 · 19:40')).toBeOnTheScreen();
    expect(screen.getByText('Applied')).toBeOnTheScreen();
  });

  it('continues with the next scan', async () => {
    await openScannedProduct();

    await savePrice('10.90');

    expect(screen.getByText('Scan a barcode')).toBeOnTheScreen();
  });

  it('refuses an ambiguous price', async () => {
    await openScannedProduct();

    await savePrice('1,250');

    expect(screen.getByRole('alert')).toHaveTextContent(/at most 2 decimals/);
  });

  it.each([
    ['Cancel', 0],
    ['Change', 1],
  ])('asks first above 50%%, and after %s sends %i requests', async (button, expectedCount) => {
    const server = await openScannedProduct();
    await savePrice('14.86');

    await pressButton(button);

    expect(server.listRequests('POST /prices')).toHaveLength(expectedCount);
  });

  it("shows the current price after someone else's change", async () => {
    const server = await openScannedProduct();
    server.setHandler('GET /products', () => ({ items: [{ ...oliveOil, price: '11.00' }] }));
    server.setHandler('POST /prices', () => Promise.reject(new HttpError(409, 'price_changed')));

    await savePrice('10.90');

    expect(screen.getByRole('alert')).toHaveTextContent(/Someone else changed this price/);
    expect(screen.getByText('€11.00')).toBeOnTheScreen();
  });

  it('disables Save while offline', async () => {
    const server = await openScannedProduct();
    server.setFailure('offline');

    await savePrice('10.90');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('recent changes', () => {
  it.each([
    ['hang', 'Sent'],
    [500, 'Failed'],
  ] as const)('lists a request with the failure %s as %s', async (failure, expectedStatus) => {
    const server = await openScannedProduct();
    server.setFailure(failure, 'POST /prices');

    await savePrice('10.90');

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  it('sends the swapped prices on Undo', async () => {
    const server = await openScannedProduct();
    await savePrice('10.90');
    await pressButton('Done');

    await pressButton('Undo: Olive oil 500 ml');

    expect(server.listRequests('POST /prices')[1]?.body).toMatchObject({
      oldPrice: '10.90',
      newPrice: '9.90',
    });
  });

  it('offers no Undo to a price of 0', async () => {
    const server = await openPriceUpdate();
    server.setHandler('GET /products', () => ({ items: [{ ...oliveOil, price: '0.00' }] }));
    await typeLookup(BARCODE);

    await savePrice('10.90');
    await pressButton('Change');

    expect(screen.getByText('Applied')).toBeOnTheScreen();
    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  it('keeps the last 20 changes across a restart', async () => {
    await openScannedProduct();
    for (const cents of range(10, 31)) {
      await savePrice(`10.${cents}`);
      await emitScan();
    }
    screen.unmount();

    await openPriceUpdate();

    expect(screen.getAllByText('Applied')).toHaveLength(20);
  });
});
