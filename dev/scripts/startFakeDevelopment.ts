import { DEV_API_PORT } from '../apiUrl';
import { printDemoLogins, startExpo, superviseProcesses } from './processes';
import { createFakeHttpServer } from '../fakeServer/httpServer';

createFakeHttpServer().listen(DEV_API_PORT);

printDemoLogins(['owner']);
console.log(
  `Simulate a failure: curl -X PUT localhost:${DEV_API_PORT}/failure/{401|403|500|hang|offline|none}\n`,
);

superviseProcesses([startExpo().on('close', () => process.exit())]);
