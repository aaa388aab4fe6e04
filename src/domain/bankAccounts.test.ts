import { abbreviateAccounts } from './bankAccounts';

it('shortens accounts to their last four characters', () => {
  expect(abbreviateAccounts(['NL11BANK4410', 'NL22BANK0937'])).toEqual(['4410', '0937']);
});

it('keeps accounts whole when they end alike', () => {
  expect(abbreviateAccounts(['NL11BANK4410', 'LT99OTHR4410'])).toEqual([
    'NL11BANK4410',
    'LT99OTHR4410',
  ]);
});
