/**
 * Runs in the page. Scales text as a phone's text size setting does: font size and line height
 * grow, the layout's dimensions do not, and `allowFontScaling` and `maxFontSizeMultiplier` apply.
 * react-native-web ignores both props, so they are read from React's fiber.
 */
export function setTextScale(textScale: number) {
  const STYLE_ID = 'text-scale';
  const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

  function getMaxScale(element: Element): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey].return;
    for (; typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    const isNestedText = fiber.stateNode.matches(TEXT_SELECTOR);
    return isNestedText ? getMaxScale(fiber.stateNode) : Infinity;
  }

  function createRule(element: HTMLElement, index: number): string {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(textScale, getMaxScale(element));
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: ${lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`} !important;
    }`;
  }

  document.getElementById(STYLE_ID)?.remove();
  if (textScale === 1) return;
  const style = document.createElement('style');
  style.id = STYLE_ID;
  style.textContent = [...document.querySelectorAll(TEXT_SELECTOR)].map(createRule).join('\n');
  document.head.append(style);
}
