import { fileURLToPath } from 'node:url';
import { startServer } from '../..';
import { readReaderSettings, readSettings } from '../../utils/settings';
import { createReader } from '../reading';

/** In the build, the web app lies beside the server. */
const WEB_DIR = fileURLToPath(new URL('../web', import.meta.url));

export async function serve() {
  const settings = readSettings({ WEB_DIR, ...process.env });
  const readerSettings = readReaderSettings(process.env);
  console.error('Starting the database and the reader…');
  const { url, close } = await startServer(settings, () => createReader(readerSettings));
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.once(signal, () => void close().finally(() => process.exit()));
  console.log(`Notice Explainer is ready at ${url}`);
}
