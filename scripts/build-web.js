// Exports the web app, with a compressed copy beside each text file: `node scripts/build-web.js [FOLDER]`.
import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const root = path.join(import.meta.dirname, '..');
const folder = path.resolve(process.argv[2] ?? path.join(root, 'dist/web'));
const COMPRESSORS = { br: promisify(zlib.brotliCompress), gz: promisify(zlib.gzip) };

execFileSync(
  process.execPath,
  [path.join(root, 'node_modules/expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', folder],
  {
    cwd: path.join(root, 'app'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

const files = (await readdir(folder, { recursive: true })).filter((file) =>
  /\.(js|html|css|json|wasm|ttf|ico)$/.test(file),
);
await Promise.all(
  files.flatMap((file) =>
    Object.entries(COMPRESSORS).map(async ([ending, compress]) => {
      const source = path.join(folder, file);
      await writeFile(`${source}.${ending}`, await compress(await readFile(source)));
    }),
  ),
);
