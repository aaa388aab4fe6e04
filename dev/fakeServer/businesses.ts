import type { BranchItem, BusinessItem } from '../../src/api/generated';

/** The instant that the fixed records describe: Friday 8 January 2027, 19:40 in Amsterdam. */
export const FIXTURE_TIME = '2027-01-08T18:40:00Z';
export const FIXTURE_DATE = '2027-01-08';

export const harbourGroup: BusinessItem = {
  id: 'business-harbour',
  name: 'Harbour Street Group',
  serverRef: 'localhost',
  role: 'owner',
  currency: 'EUR',
  currencyDecimals: 2,
  timeZone: 'Europe/Amsterdam',
  dayStartHour: 0,
};

export const aoiCoffee: BusinessItem = {
  ...harbourGroup,
  id: 'business-aoi',
  name: 'Aoi Coffee House',
  role: 'manager',
  currency: 'JPY',
  currencyDecimals: 0,
  timeZone: 'Asia/Tokyo',
};

export const harbourKitchen: BranchItem = { id: 'branch-kitchen', name: 'Harbour Kitchen' };
export const stationCafe: BranchItem = { id: 'branch-cafe', name: 'Station Café' };
export const branches = [harbourKitchen, stationCafe];
