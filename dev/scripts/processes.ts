import { type ChildProcess, spawn } from 'node:child_process';

import accounts from '../accounts.json';

export function printDemoLogins(roles: (keyof typeof accounts)[]): void {
  console.log('\nDemo logins:');
  for (const { email, password, description } of roles.map((role) => accounts[role])) {
    console.log(`  ${email.padEnd(24)}${password}  (${description})`);
  }
}

/** Starts Expo on this terminal, so that its QR code and key commands work. */
export function startExpo(): ChildProcess {
  return spawn('expo', ['start', 'dev', ...process.argv.slice(2)], {
    stdio: 'inherit',
    // Offline mode skips Expo's version and account checks. Set EXPO_OFFLINE=0 to enable them.
    env: { EXPO_OFFLINE: '1', ...process.env },
  });
}

/** Terminates all `children` when one of them exits or this process receives a signal. */
export function superviseProcesses(children: ChildProcess[]): void {
  function terminateChildren(): void {
    children.filter((child) => !child.killed).forEach((child) => child.kill());
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, terminateChildren);
  }
  for (const child of children) {
    child.on('exit', (exitCode) => {
      process.exitCode ??= exitCode ?? 0;
      terminateChildren();
    });
  }
}
