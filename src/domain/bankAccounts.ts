const ENDING_LENGTH = 4;

/** Returns the last characters of each account, or the whole accounts if two would look alike. */
export function abbreviateAccounts(accounts: string[]): string[] {
  const endings = accounts.map((account) => account.slice(-ENDING_LENGTH));
  return new Set(endings).size === accounts.length ? endings : accounts;
}
