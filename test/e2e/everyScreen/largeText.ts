import type { BrowserContext, Page } from '@playwright/test';

// react-native-web has no font scale, so these do what a phone does: report one, and enlarge each text up to its cap.

export function allowFontScale(context: BrowserContext) {
  return context.route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale: 1,', 'fontScale: window.fontScale ?? 1,');
    await route.fulfill({ response, body });
  });
}

export function setFontScale(page: Page, scale: number) {
  return page.evaluate(async (fontScale) => {
    const capOf = (element) => {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
    };
    Object.assign(window, { fontScale });
    visualViewport.dispatchEvent(new Event('resize'));
    await new Promise(requestAnimationFrame);

    document.adoptedStyleSheets = [];
    if (fontScale === 1) return;
    const sheet = new CSSStyleSheet();
    document.querySelectorAll('[dir=auto], input, textarea').forEach((element: HTMLElement, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scaled = (size) => `calc(${size} * ${Math.min(fontScale, capOf(element))}) !important`;
      element.dataset.text = String(index);
      sheet.insertRule(`[data-text="${index}"] { font-size: ${scaled(fontSize)}; line-height: ${scaled(lineHeight)} }`);
    });
    document.adoptedStyleSheets = [sheet];
  }, scale);
}
