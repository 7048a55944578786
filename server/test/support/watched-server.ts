import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { PDFDocument, PDFString } from 'pdf-lib';
import { clientOf, type RequestOptions } from './server';

const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

export type WatchedServer = Awaited<ReturnType<typeof watchedServer>>;

/** The real `serve` command under the watchdog. One `folder` holds its home, data, temporary files and web app. */
export async function watchedServer() {
  const folder = await mkdtemp(join(tmpdir(), 'notice-watched-'));
  const [DATA_DIR, TMPDIR, WEB_DIR] = [join(folder, 'data'), join(folder, 'tmp'), join(folder, 'web')];
  await Promise.all([TMPDIR, WEB_DIR].map((place) => mkdir(place)));
  await writeFile(join(WEB_DIR, 'index.html'), '<title>The app</title>');

  let log = '';
  // Native libraries go around the watchdog. Those that obey the proxy settings end up here.
  const proxy = createServer((socket) => {
    log += 'OUTGOING CONNECTION\n';
    socket.destroy();
  }).unref();
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  const [watchdog, command] = [join(import.meta.dirname, 'watchdog.cjs'), join(import.meta.dirname, 'command.ts')];
  const child = spawn(process.execPath, ['--require', watchdog, '--import', TSX, command, 'serve'], {
    cwd: folder,
    env: {
      PATH: process.env.PATH,
      HOME: folder,
      http_proxy: proxyUrl,
      https_proxy: proxyUrl,
      DATA_DIR,
      TMPDIR,
      WEB_DIR,
      TSX_DISABLE_CACHE: '1',
      PORT: '0',
      WORKERS: '2',
      MAX_QUEUED: '4',
      TRUST_PROXY: '127.0.0.1',
    },
  });
  const closed = once(child, 'close').finally(() => proxy.close());
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => {
        const ready = /ready at (\S+)\n/.exec((log += text));
        if (ready?.[1]) resolve(ready[1]);
      });
    void closed.then(() => reject(new Error(log)));
  });

  const request = clientOf(url);
  /** No clean shutdown, so that nothing gets tidied away. */
  const kill = () => (child.kill('SIGKILL'), closed);
  return {
    url,
    folder,
    request,
    kill,
    log: () => log,
    crashWorkers: (message: string) => child.stdin.write(message),
    explain: (files: Uint8Array[], { id = 'letter', ...options }: RequestOptions & { id?: string } = {}) =>
      request('POST', `/notices/${id}/explain`, { form: formOf(files), ...options }),
    /** Resolves at the first progress event, while the pages are being read. */
    startExplaining: (files: Uint8Array[]) =>
      fetch(`${url}/notices/letter/explain`, {
        method: 'POST',
        headers: { accept: 'text/event-stream' },
        body: formOf(files),
      }),
    close: () => kill().then(() => rm(folder, { recursive: true, force: true })),
  };
}

function formOf(files: Uint8Array[]) {
  const form = new FormData();
  for (const bytes of files) form.append('pages', new Blob([bytes]), 'page');
  return form;
}

/** With `link`, the PDF asks its viewer to open that address at once, and again on a click. */
export async function pdfOf(lines: string[], { pages = 1, link = '' } = {}) {
  const pdf = await PDFDocument.create();
  for (let i = 0; i < pages; i++) pdf.addPage().drawText(lines.join('\n'), { x: 50, y: 750, size: 12 });
  if (link) {
    const action = pdf.context.obj({ S: 'URI', URI: PDFString.of(link) });
    pdf.catalog.set(pdf.context.obj('OpenAction'), action);
    const annotation = pdf.context.obj({ Type: 'Annot', Subtype: 'Link', Rect: [0, 0, 600, 800], A: action });
    pdf.getPage(0).node.addAnnot(pdf.context.register(annotation));
  }
  return pdf.save();
}
