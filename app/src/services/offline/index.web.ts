import { LANGUAGES } from '@notice/core';
import { getPreferences, watchPreferences } from '../preferences';
import { loadWording } from '../words';

/** The first screen gets the connection to itself. */
const HEAD_START_MS = 1000;

async function keep() {
  await navigator.serviceWorker.register('/service-worker.js');
  const { active } = await navigator.serviceWorker.ready;
  const used = new Set<string>();
  const report = () => active?.postMessage([...used]);

  new PerformanceObserver((entries) => {
    const before = used.size;
    for (const { name } of entries.getEntries()) if (/\/(_expo|assets)\//.test(name)) used.add(name);
    if (used.size > before) report();
  }).observe({ type: 'resource', buffered: true });

  // Fetching these is what gets them kept: English for the rights card, and both weights of every font in use.
  // The other languages follow one at a time, so that a phone can be handed to someone else offline.
  async function fetchTheRest() {
    await Promise.allSettled([
      loadWording('en'),
      loadWording(getPreferences().language),
      ...[...document.fonts].map((font) => font.load()),
    ]);
    report();
    for (const language of LANGUAGES) await loadWording(language).catch(() => undefined);
  }
  void fetchTheRest();
  watchPreferences(() => setTimeout(fetchTheRest, HEAD_START_MS));
  window.addEventListener('online', fetchTheRest);
}

/** Has the service worker keep every file of the app that this browser has used. */
export function keepForOffline() {
  // A browser that refuses a service worker still runs the app online.
  if (!__DEV__) setTimeout(() => void keep().catch(() => undefined), HEAD_START_MS);
}
