// Runs the server with the settings of the environment: `npx tsx server/src/main.ts`.
import { startServer } from './index';
import { readSettings } from './utils/settings';

const server = await startServer(readSettings(process.env), async () =>
  (await import('./services/reading')).createReader(),
);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
