// Bundles the server and core into dist/server. Libraries stay outside, as the package's dependencies.
import { cp, readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await Promise.all(['dist/server', 'dist/drizzle'].map((folder) => rm(folder, { recursive: true, force: true })));
await build({
  entryPoints: { cli: 'server/src/cli.ts', worker: 'server/src/services/reading/tasks.ts' },
  outdir: 'dist/server',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  charset: 'utf8',
  external: Object.keys(dependencies),
});
await cp('server/drizzle', 'dist/drizzle', { recursive: true });
