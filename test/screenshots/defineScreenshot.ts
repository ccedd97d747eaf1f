import AxeBuilder from '@axe-core/playwright';
import {
  changePreviewOptions,
  expect,
  openApp,
  seedStorage,
  test,
} from '../browser/preview';

const VARIANTS = {
  light: {language: 'en', colorScheme: 'light', width: 390, height: 844},
  dark: {language: 'en', colorScheme: 'dark', width: 390, height: 844},
  'de-320': {language: 'de', colorScheme: 'light', width: 320, height: 640},
  'fr-430': {language: 'fr', colorScheme: 'dark', width: 430, height: 932},
  'de-large-text': {
    language: 'de',
    colorScheme: 'light',
    width: 390,
    height: 844,
    fontScale: 2,
  },
};

const ANIMATION_TIMEOUT_MS = 400;

/** Runs in the page. Scales text as a phone does: up to its `maxFontSizeMultiplier`. */
function applyFontScale(fontScale) {
  function getMaxFontScale(element) {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    let fiber = element[fiberKey];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
  }

  const textElements = [
    ...document.querySelectorAll('#app :is([dir=auto], span, input, textarea)'),
  ];
  const scaledStyles = textElements.map(element => {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const {fontSize, lineHeight} = window.getComputedStyle(element);
    return {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: `calc(${lineHeight} * ${scale})`,
    };
  });
  textElements.forEach((element, index) =>
    Object.assign(element.style, scaledStyles[index]),
  );
}

async function listAccessibilityViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
    ),
  );
}

async function applyVariant(
  page,
  {language, colorScheme, width, height, fontScale},
) {
  await page.setViewportSize({width, height});
  await page.emulateMedia({colorScheme});
  await changePreviewOptions(page, {locale: language});
  if (fontScale) {
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.evaluate(applyFontScale, fontScale);
  }
  await page.evaluate(() => document.fonts.ready);
}

/**
 * Renders one state in every variant to build/screenshots/NAME.VARIANT.png, and checks it
 * with axe in both themes. `prepare` leads from the launched English app to that state;
 * `beforeCapture` runs for each variant, for example to scroll.
 */
export function defineScreenshot(
  name,
  {options = {}, storage = {}, beforeLaunch, prepare, beforeCapture} = {},
) {
  test(name, async ({page}) => {
    await seedStorage(page, storage);
    await beforeLaunch?.(page);
    await openApp(page, options);
    await prepare?.(page);

    for (const [variantName, variant] of Object.entries(VARIANTS)) {
      await applyVariant(page, variant);
      await beforeCapture?.(page);
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({
        path: `build/screenshots/${name}.${variantName}.png`,
      });
      if (variant.language === 'en') {
        expect.soft(await listAccessibilityViolations(page)).toEqual([]);
      }
    }
  });
}
