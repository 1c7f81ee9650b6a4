// react-native-web has no system text size: it reports a font scale of 1 and ignores the scaling
// props. This module emulates what a phone does, so that large-text layouts can be tested.

const REPORTED_FONT_SCALE = /fontScale:1\b/g;

/** Runs in the page. Scales each text element, within the limit that its React props declare. */
function observeTextElements(fontScale) {
  function getMultiplier(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const scaledElements = new WeakSet();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[style*="font-size"]:not(svg *)')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const multiplier = getMultiplier(element);
      for (const property of ['fontSize', 'lineHeight']) {
        if (element.style[property]) {
          element.style[property] = `${parseFloat(element.style[property]) * multiplier}px`;
        }
      }
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Call before the app is launched. */
export async function emulateFontScale(page, fontScale) {
  await page.addInitScript(observeTextElements, fontScale);
  await page.route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(REPORTED_FONT_SCALE, `fontScale:${fontScale}`);
    await route.fulfill({ response, body });
  });
}
