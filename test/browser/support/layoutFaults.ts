/** Runs in the page. Describes each layout fault of the top modal, or else of the open screen. */
export function findLayoutFaults(): string[] {
  const TOLERANCE_PX = 1;
  const MIN_TARGET_SIZES = { regular: 48, alarm: 64 };
  /** Longer tokens, such as URLs and e-mail addresses, may wrap anywhere. */
  const MAX_UNBROKEN_LENGTH = 20;
  const CONTROL_SELECTOR = ['button', 'link', 'tab', 'switch', 'radio', 'checkbox', 'slider']
    .map((role) => `[role="${role}"]`)
    .concat('input', 'textarea')
    .join();

  function isShown(element: Element) {
    return element.checkVisibility() && !element.parentElement.closest('[aria-hidden="true"]');
  }

  function findElements(parent: Element, selector: string) {
    return [...parent.querySelectorAll(selector)].filter(isShown);
  }

  function getAncestors(element: Element): Element[] {
    const parent = element.parentElement;
    return parent ? [parent, ...getAncestors(parent)] : [];
  }

  function isScrollView(element: Element) {
    return ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
  }

  /** Above a scroll view only horizontal overflow counts, since the rest scrolls into view. */
  function isClipped(element: Element) {
    const rect = element.getBoundingClientRect();
    let canScroll = false;
    return getAncestors(element).some((ancestor) => {
      canScroll ||= isScrollView(ancestor);
      if (getComputedStyle(ancestor).overflowX === 'visible') return false;
      const { left, right, top, bottom } = ancestor.getBoundingClientRect();
      const overflowX = Math.max(left - rect.left, rect.right - right);
      const overflowY = canScroll ? 0 : Math.max(top - rect.top, rect.bottom - bottom);
      return Math.max(overflowX, overflowY) > TOLERANCE_PX;
    });
  }

  function isTruncated(text: Element) {
    const { overflowY, fontSize } = getComputedStyle(text);
    const hiddenHeight = overflowY === 'visible' ? 0 : text.scrollHeight - text.clientHeight;
    return (
      text.scrollWidth - text.clientWidth > TOLERANCE_PX || hiddenHeight > parseFloat(fontSize) / 2
    );
  }

  function hasBrokenWord(node: Node) {
    if (node.nodeType !== Node.TEXT_NODE) return false;
    const content = node.textContent.replace(/\S+/g, (token) =>
      token.length > MAX_UNBROKEN_LENGTH ? ' '.repeat(token.length) : token,
    );
    return [...content.matchAll(/[\p{L}\p{N}]+/gu)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
  }

  /** Scrolls only scroll views: `scrollIntoView` also moves views whose overflow is hidden. */
  function isReachable(control: Element) {
    function getCenter(element: Element) {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    }
    const scrollViews = getAncestors(control).filter(isScrollView);
    const offsets = scrollViews.map(({ scrollTop }) => scrollTop);
    for (const view of scrollViews) view.scrollTop += getCenter(control).y - getCenter(view).y;
    const { x, y } = getCenter(control);
    const target = document.elementFromPoint(x, y);
    scrollViews.forEach((view, index) => (view.scrollTop = offsets[index]));
    const isDisabled = control.matches('[aria-disabled="true"]');
    return control.contains(target) || (isDisabled && target !== null);
  }

  function findTextFaults(text: Element) {
    return [
      (isClipped(text) || isTruncated(text)) && 'clipped text',
      [...text.childNodes].some(hasBrokenWord) && 'broken word',
    ];
  }

  function findControlFaults(control: Element) {
    const { width, height } = control.getBoundingClientRect();
    const minSize = MIN_TARGET_SIZES[control.closest('[role="alertdialog"]') ? 'alarm' : 'regular'];
    return [
      Math.round(Math.min(width, height)) < minSize && `target under ${minSize} dp`,
      isClipped(control) && 'clipped control',
      !isReachable(control) && 'unreachable control',
    ];
  }

  function describeFaults(element: Element, faults: (string | false)[]) {
    const name = element.getAttribute('aria-label') ?? element.textContent;
    return faults.filter(Boolean).map((fault) => `${fault}: ${name}`);
  }

  const root = findElements(document.body, '[aria-modal="true"]').at(-1) ?? document.body;
  return [
    ...findElements(root, '[dir="auto"]:not(input, textarea)').flatMap((text) =>
      describeFaults(text, findTextFaults(text)),
    ),
    ...findElements(root, CONTROL_SELECTOR).flatMap((control) =>
      describeFaults(control, findControlFaults(control)),
    ),
  ];
}
