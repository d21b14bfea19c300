// Keeps the page and its files, so that the app opens offline. The app caches its data itself.
// Storage may be full or switched off, so nothing here depends on it.

/** The build fills this in. */
const RELEASE = { id: '', files: [] };

const CACHE = `app-${RELEASE.id}`;
const PAGE = '/';
const PATIENCE_MS = 3000;
const BUILT_FILE = /^\/(_expo|assets)\//;

const ignore = () => undefined;
const afterPatience = (value) => new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, value));
const kept = (request) => caches.match(request, { cacheName: CACHE, ignoreVary: true }).catch(ignore);
const store = (write) => caches.open(CACHE).then(write).catch(ignore);

/** All or nothing, so that a kept page always has its scripts. */
const keepRelease = () => store((cache) => cache.addAll([PAGE, ...RELEASE.files]));

async function readFile(event) {
  const copy = await kept(event.request);
  if (copy) return copy;
  const response = await fetch(event.request);
  const spare = response.clone();
  if (response.ok) event.waitUntil(store((cache) => cache.put(event.request, spare)));
  return response;
}

async function readPage(event) {
  const fresh = fetch(PAGE).catch(() => Response.error());
  const copy = await kept(PAGE);
  if (copy) return Promise.race([fresh.then((page) => (page.ok ? page : copy)), afterPatience(copy)]);
  event.waitUntil(keepRelease());
  return fresh;
}

/** A page that answers looks after its own updates. One from release 1.0 doesn't. */
async function reloadIfSilent(page) {
  const { port1, port2 } = new MessageChannel();
  const answer = new Promise((resolve) => (port1.onmessage = resolve));
  page.postMessage({}, [port2]);
  if (!(await Promise.race([answer, afterPatience()]))) await page.navigate(page.url);
}

async function takeOver() {
  const names = await caches.keys().catch(() => []);
  await Promise.all(names.filter((name) => name !== CACHE).map((name) => caches.delete(name)));
  // These were the last worker's pages. A reload can't end until this worker is active, so it isn't awaited.
  for (const page of await self.clients.matchAll()) reloadIfSilent(page).catch(ignore);
  await self.clients.claim();
}

async function openNotice(opened) {
  const [page] = await self.clients.matchAll();
  if (!page) return self.clients.openWindow('/inbox');
  page.postMessage({ opened });
  return page.focus();
}

self.addEventListener('install', (event) => event.waitUntil(keepRelease().then(() => self.skipWaiting())));

self.addEventListener('activate', (event) => event.waitUntil(takeOver()));

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || pathname.startsWith('/api/')) return;
  if (BUILT_FILE.test(pathname)) event.respondWith(readFile(event));
  else if (event.request.mode === 'navigate') event.respondWith(readPage(event));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openNotice(event.notification.data));
});
