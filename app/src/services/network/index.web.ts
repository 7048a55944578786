/**
 * The browser's own events. netinfo listens only to `navigator.connection` where there is one, which misses them, and
 * would keep polling the server from every open tab.
 */
export function watchConnection(listener: (online: boolean) => void) {
  const report = () => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
}
