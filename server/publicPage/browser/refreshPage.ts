import { showPage, type ReceivedPage } from './showPage';

const REFRESH_INTERVAL_MS = 3000;
const REQUEST_TIMEOUT_MS = 10_000;
const TICK_INTERVAL_MS = 1000;

let latestPage: ReceivedPage = {
  content: document.cloneNode(true) as Document,
  requestTime: { epochMs: Date.now() - performance.now(), monotonicMs: 0 },
};
let isOffline = false;
let isRequestPending = false;
let isLinkGone = false;

function updateDocument(): void {
  showPage(latestPage);
  const isOutagePage = latestPage.content.body.dataset.outage === 'true';
  document.getElementById('offline-notice')?.toggleAttribute('hidden', !isOffline || isOutagePage);
}

/** Rejects for a server error, and for a foreign page, such as that of a marina's Wi-Fi. */
async function fetchPage() {
  const requestTime = { epochMs: Date.now(), monotonicMs: performance.now() };
  const response = await fetch(location.href, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  const content = new DOMParser().parseFromString(await response.text(), 'text/html');
  const isNotFound = response.status === 404;
  if (!(response.ok || isNotFound) || !content.getElementById('offline-notice')) {
    throw new Error(`Unexpected response with status ${response.status}`);
  }
  return { page: { content, requestTime }, isNotFound };
}

async function refreshPage(): Promise<void> {
  if (document.hidden || isRequestPending || isLinkGone) return;
  isRequestPending = true;
  try {
    const { page, isNotFound } = await fetchPage();
    latestPage = page;
    isLinkGone = isNotFound;
    isOffline = false;
  } catch {
    isOffline = true;
  }
  isRequestPending = false;
  updateDocument();
}

updateDocument();
setInterval(updateDocument, TICK_INTERVAL_MS);
setInterval(refreshPage, REFRESH_INTERVAL_MS);
document.addEventListener('visibilitychange', () => {
  updateDocument();
  void refreshPage();
});
