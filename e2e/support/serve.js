// The built server, with a data folder that goes when it stops.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { main } from '../../dist/server/cli.js';

const dataDir = mkdtempSync(join(tmpdir(), 'notice-e2e-'));
process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));
Object.assign(process.env, { DATA_DIR: dataDir, LOCAL_BILLING: 'true', LOG_LEVEL: 'error' });
await main(['serve']);
