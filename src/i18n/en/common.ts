export const common = {
  appName: 'Tillsight',
  allBranches: 'All branches',
  apply: 'Apply',
  back: 'Back',
  branch: 'Branch',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  done: 'Done',
  hidePassword: 'Hide password',
  loading: 'Loading',
  showPassword: 'Show password',
  signOut: 'Sign out',
  sortBy: 'Sort by {{column}}',
  tryAgain: 'Try again',
  change: {
    up: 'Up {{percent}}',
    down: 'Down {{percent}}',
    flat: 'No change',
    unknown: 'Nothing to compare with',
  },
  roles: { owner: 'Owner', manager: 'Manager', supervisor: 'Supervisor', accountant: 'Accountant' },
} as const;

export const navigation = {
  Dashboard: 'Dashboard',
  Settings: 'Settings',
} as const;

export const dates = {
  title: 'Dates',
  anyDate: 'Any date',
  today: 'Today',
  yesterday: 'Yesterday',
  next7Days: 'Next 7 days',
  last7Days: 'Last 7 days',
  last30Days: 'Last 30 days',
  thisWeek: 'This week',
  lastWeek: 'Last week',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisYear: 'This year',
  lastYear: 'Last year',
  custom: 'Custom range',
  from: 'From',
  to: 'To',
} as const;

export const errors = {
  network: 'No connection',
  server: 'Server unavailable',
  unauthorized: 'Please sign in again',
  forbidden: "You don't have permission for this",
  notFound: 'This is no longer available',
  rejected: 'Something went wrong',
  tooManyAttempts: 'Too many attempts. Try again in 15 minutes.',
  offlineBanner: 'Offline – showing data from {{time}}',
  offlineBannerWithoutData: 'Offline',
  serverBanner: 'Server unavailable – showing data from {{time}}',
  nothingCached: 'Nothing is saved on this device yet. This loads as soon as you are back online.',
} as const;
