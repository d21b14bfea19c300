// Keeps the page and its files, so that the app opens offline. The app caches its data itself.

const CACHE = 'app';
const PAGE = '/';
const PAGE_PATIENCE_MS = 3000;
const BUILT_FILE = /^\/(_expo|assets)\//;

const isBuiltFile = (url) => BUILT_FILE.test(new URL(url, self.location.origin).pathname);

async function readFile(request) {
  const cache = await caches.open(CACHE);
  const kept = await cache.match(request, { ignoreVary: true });
  if (kept) return kept;
  const response = await fetch(request);
  if (response.ok) await cache.put(request, response.clone());
  return response;
}

/** A new page is kept only once its scripts are, so that the kept page always works. */
async function keepPage(response) {
  const html = await response.clone().text();
  const files = html.match(/\/_expo\/[^"]+/g) ?? [];
  await Promise.all(files.map((file) => readFile(file)));
  const cache = await caches.open(CACHE);
  await cache.put(PAGE, response);
  for (const request of await cache.keys()) {
    const { pathname } = new URL(request.url);
    if (pathname.startsWith('/_expo/') && !files.includes(pathname)) await cache.delete(request);
  }
}

async function fetchPage() {
  const response = await fetch(PAGE);
  if (!response.ok) throw new Error(`The page answered ${response.status}`);
  return response;
}

async function readPage(event) {
  const fresh = fetchPage();
  event.waitUntil(fresh.then((response) => keepPage(response.clone())).catch(() => undefined));
  const kept = await caches.match(PAGE, { ignoreVary: true });
  if (!kept) return fresh;
  const tooSlow = new Promise((resolve) => setTimeout(resolve, PAGE_PATIENCE_MS, kept));
  return Promise.race([fresh.catch(() => kept), tooSlow]);
}

self.addEventListener('install', (event) => {
  event.waitUntil(
    fetchPage()
      .then(keepPage)
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

// On a first visit the fonts load before this worker runs, so the page lists them.
self.addEventListener('message', (event) => {
  event.waitUntil(Promise.all(event.data.filter(isBuiltFile).map((url) => readFile(url))));
});

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || pathname.startsWith('/api/')) return;
  if (isBuiltFile(pathname)) event.respondWith(readFile(event.request));
  else if (event.request.mode === 'navigate') event.respondWith(readPage(event));
});
