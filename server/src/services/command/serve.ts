import { fileURLToPath } from 'node:url';
import { startServer } from '../..';
import { readSettings } from '../../utils/settings';
import { createReader } from '../reading';
import { readerOptions } from './reader-options';

/** In the build, the web app lies beside the server. */
const WEB_DIR = fileURLToPath(new URL('../web', import.meta.url));

export async function serve() {
  const settings = readSettings({ WEB_DIR, ...process.env });
  console.error('Starting the database and the reader…');
  const { url, close } = await startServer(settings, () => createReader(readerOptions(process.env)));
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.once(signal, () => void close().finally(() => process.exit()));
  console.log(`Notice Explainer is ready at ${url}`);
}
