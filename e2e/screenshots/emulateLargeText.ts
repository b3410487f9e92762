/**
 * Runs in the page. Browsers have no system text size, so this scales each text as a phone does.
 * react-native-web drops `maxFontSizeMultiplier`, so the limit is read from the React props.
 */
export function emulateLargeText(fontScale) {
  const scaledElements = new WeakSet();

  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (
      let fiber = element[fiberKey]?.return;
      fiber && !(fiber.stateNode instanceof Element);
      fiber = fiber.return
    ) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir="auto"]')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = Math.min(fontScale, getMaxScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }).observe(document, { childList: true, subtree: true });
}
