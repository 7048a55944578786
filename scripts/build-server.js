// Bundles the server and core into dist/server. Libraries stay outside, as the package's dependencies.
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

// Installing onnxruntime-node downloads GPU files from outside the registry, so the build carries its CPU files instead.
const carriedRuntime = {
  name: 'carried-runtime',
  setup(bundler) {
    bundler.onResolve({ filter: /^onnxruntime-node$/ }, () => ({
      path: '../onnxruntime/dist/index.js',
      external: true,
    }));
    bundler.onEnd(async () => {
      for (const part of ['bin', 'dist'])
        await cp(`node_modules/onnxruntime-node/${part}`, `dist/onnxruntime/${part}`, { recursive: true });
      await cp('scripts/licenses/onnxruntime.txt', 'dist/onnxruntime/LICENSE');
      await writeFile('dist/onnxruntime/package.json', JSON.stringify({ type: 'commonjs' }));
    });
  },
};

await Promise.all(
  ['dist/server', 'dist/drizzle', 'dist/onnxruntime'].map((folder) => rm(folder, { recursive: true, force: true })),
);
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
  plugins: [carriedRuntime],
});
await cp('server/drizzle', 'dist/drizzle', { recursive: true });
