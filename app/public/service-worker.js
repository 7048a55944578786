// Keeps the app's own files for use offline. Replies of the API, and so anything about a letter, are never kept.

const CACHE = 'app';
const SHELL = '/';
/** On a connection that is nearly dead, the kept app opens rather than a blank page. */
const PATIENCE_MS = 2500;

/** These have a hash of their content in their name, so a kept one is never out of date. */
function isAppFile(address) {
  const { origin, pathname } = new URL(address, self.location.origin);
  return origin === self.location.origin && /^\/(_expo|assets)\//.test(pathname);
}

const scriptsOf = (html) => [...html.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, path]) => path);

async function addAppFile(cache, address) {
  if (await cache.match(address, { ignoreVary: true })) return;
  const response = await fetch(address);
  if (!response.ok || response.headers.get('content-type')?.includes('text/html')) throw new Error('Not an app file');
  await cache.put(address, response);
}

/** Keeps the files that a page has used. The page itself is kept last, so what opens offline is always whole. */
async function keep(addresses) {
  const cache = await caches.open(CACHE);
  const shell = await fetch(SHELL);
  const scripts = scriptsOf(await shell.clone().text());
  const paths = addresses.filter(isAppFile).map((address) => new URL(address).pathname);
  await Promise.all(addresses.filter(isAppFile).map((address) => addAppFile(cache, address)));
  // A tab that still runs the release before this one.
  if (!shell.ok || !scripts.length || !scripts.every((script) => paths.includes(script))) return;

  const before = await (await cache.match(SHELL, { ignoreVary: true }))?.text();
  await cache.put(SHELL, shell);
  if (!before || scriptsOf(before).join() === scripts.join()) return;
  for (const request of await cache.keys()) {
    const { pathname } = new URL(request.url);
    if (pathname.startsWith('/_expo/') && !paths.includes(pathname)) await cache.delete(request);
  }
}

async function openApp(request) {
  const kept = await caches.match(SHELL, { ignoreVary: true });
  if (!kept) return fetch(request);
  const fresh = fetch(request).then((response) => (response.status < 500 ? response : kept));
  return Promise.race([fresh.catch(() => kept), new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, kept))]);
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', (event) => event.waitUntil(keep(event.data).catch(() => undefined)));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET') return;
  if (request.mode === 'navigate') event.respondWith(openApp(request));
  else if (isAppFile(request.url))
    event.respondWith(caches.match(request, { ignoreVary: true }).then((kept) => kept ?? fetch(request)));
});
