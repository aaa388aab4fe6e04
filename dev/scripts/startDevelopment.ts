import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { DEV_API_PORT } from '../apiUrl';
import { printDemoLogins, startExpo, superviseProcesses } from './processes';

const pythonPath = path.resolve('server/.venv/bin/python');

if (!existsSync(pythonPath)) {
  console.error("server/.venv is missing. Install the server's packages first: see README.md.");
  process.exit(1);
}

const preparation = spawnSync(pythonPath, ['-m', 'dev', 'prepare'], {
  cwd: 'server',
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

printDemoLogins(['owner', 'manager', 'supervisor']);
console.log(`API docs: http://localhost:${DEV_API_PORT}/docs\n`);

// The API listens on all interfaces, so that a phone on the same network reaches it.
const serverArguments = ['-m', 'dev', 'serve', '--host', '0.0.0.0', '--port', String(DEV_API_PORT)];
// `detached` keeps Ctrl-C from reaching the server twice, which would interrupt its shutdown.
const server = spawn(pythonPath, serverArguments, {
  cwd: 'server',
  detached: true,
  stdio: ['ignore', 'inherit', 'inherit'],
});
superviseProcesses([server, startExpo()]);
