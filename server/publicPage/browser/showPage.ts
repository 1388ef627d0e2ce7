import { formatDuration } from '@core/units/time';

export interface ReceivedPage {
  content: Document;
  /** Ages count from the request, so a slow response cannot make a position look newer. */
  requestTime: { epochMs: number; monotonicMs: number };
}

/** The wall clock can be set back, and the monotonic clock can stop while the device sleeps. */
function getElapsedMs({ requestTime }: ReceivedPage): number {
  return Math.max(Date.now() - requestTime.epochMs, performance.now() - requestTime.monotonicMs);
}

/** An unchanged element is left alone, which keeps its text selection, focus and loaded images. */
function replaceElement(selector: string, source: ParentNode): void {
  const element = document.querySelector(selector);
  const replacement = source.querySelector(selector);
  if (replacement && !replacement.isEqualNode(element)) {
    element?.replaceWith(replacement.cloneNode(true));
  }
}

/** Shows the regions of `source`, with each age in them advanced by `elapsedMs`. */
function showRegions(source: ParentNode, elapsedMs: number): void {
  for (const age of source.querySelectorAll<HTMLElement>('[data-age-ms]')) {
    age.textContent = formatDuration(Number(age.dataset.ageMs) + elapsedMs);
  }
  for (const region of source.querySelectorAll<HTMLElement>('[data-region]')) {
    replaceElement(`[data-region="${region.dataset.region}"]`, source);
  }
}

/** Screen readers announce a live region only if it stays in the document while its text changes. */
function announceState(): void {
  const announcement = document.getElementById('announcement');
  const state = document.getElementById('state')?.textContent ?? '';
  if (announcement && announcement.textContent !== state) announcement.textContent = state;
}

/** Shows `page` as it stands now. Its template holds the regions for an expired position. */
export function showPage(page: ReceivedPage): void {
  const { content } = page;
  document.title = content.title;
  const layout = content.querySelector('main')?.className;
  if (document.querySelector('main')?.className !== layout) replaceElement('main', content);

  const elapsedMs = getElapsedMs(page);
  const template = content.querySelector('template');
  const expiredForMs = elapsedMs - Number(template?.dataset.delayMs);
  if (template && expiredForMs >= 0) showRegions(template.content, expiredForMs);
  else showRegions(content, elapsedMs);
  announceState();
}
