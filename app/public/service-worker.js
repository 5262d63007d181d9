// Lets the web app start with no network, and follows taps on notifications. It never touches the API.
// scripts/write-service-worker.js puts `self.RELEASE` above this line.
const { id, files } = self.RELEASE;
const PREFIX = 'release-';
const CACHE = PREFIX + id;
// A signal too weak to be of use must not keep the app from starting.
const PATIENCE_MS = 3000;

/** @returns {Promise<void>} */
async function keepRelease() {
  await (await caches.open(CACHE)).addAll(files);
  await self.skipWaiting();
}

/**
 * The release before this one stays, for tabs that are still running it.
 * @returns {Promise<void>}
 */
async function takeOver() {
  const others = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(others.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

/**
 * The server's page when it answers, so that a new release is picked up at once.
 * @param {Request} request
 * @returns {Promise<Response>}
 */
async function openPage(request) {
  const fresh = fetch(request);
  const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const answer = await Promise.race([fresh, late]).catch(() => undefined);
  if (answer && answer.status < 500) return answer;
  return (await caches.match('/index.html', { cacheName: CACHE, ignoreVary: true })) ?? fresh;
}

/**
 * @param {Request} request
 * @returns {Promise<Response>}
 */
async function openFile(request) {
  return (
    (await caches.match(request, { cacheName: CACHE, ignoreVary: true })) ??
    (await caches.match(request, { ignoreVary: true })) ??
    fetch(request)
  );
}

/**
 * Hands the tap to an open tab, or opens one.
 * @param {Notification} notification
 * @returns {Promise<void>}
 */
async function followTap(notification) {
  notification.close();
  const [tab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  tab?.postMessage(notification.data);
  await (tab ? tab.focus() : self.clients.openWindow(notification.data.target.path));
}

self.addEventListener('notificationclick', (event) =>
  event.waitUntil(followTap(event.notification)),
);
self.addEventListener('install', (event) => event.waitUntil(keepRelease()));
self.addEventListener('activate', (event) => event.waitUntil(takeOver()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.origin || pathname.startsWith('/api/')) return;
  event.respondWith(request.mode === 'navigate' ? openPage(request) : openFile(request));
});
