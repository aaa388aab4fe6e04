import { getControl, openTab, signIn } from '../support/app';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { captureFullScreen, captureScreen, isTablet } from '../support/screenshots';

const NAME_FIELD = /^(name|branchName|actor|counterparty|productName|cashier)$/;
const AMOUNT_FIELD = /^(turnover|amount|total|openAmount|lineTotal|cash|card)$/;

function enlargeValue(key: string, value: unknown) {
  if (typeof value === 'string' && NAME_FIELD.test(key)) {
    return 'The Old Waterside Brasserie and Wine Bar';
  }
  return typeof value === 'string' && AMOUNT_FIELD.test(key) ? '12345678.90' : value;
}

test('long names beside large amounts', async ({ page }) => {
  await page.route(`${API_URL}/**`, async (route) => {
    const response = await route.fetch();
    const json: unknown = JSON.parse((await response.text()) || 'null', enlargeValue);
    await route.fulfill({ json });
  });
  await signIn(page);
  await captureFullScreen(page, 'long-dashboard');
  for (const tab of [...(isTablet() ? [] : ['Branches']), 'Live', 'Tills', 'Events', 'Documents']) {
    await openTab(page, tab);
    await captureScreen(page, `long-${tab.toLowerCase()}`);
  }
  await getControl(page, 'button', /Received/)
    .first()
    .click();
  await captureScreen(page, 'long-document');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
