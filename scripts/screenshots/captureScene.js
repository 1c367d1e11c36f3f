import { createDriver } from '../../test/browser/support/createDriver';
import { findAccessibilityViolations } from '../../test/browser/support/findAccessibilityViolations';
import { openPreview, VIEWPORTS } from '../../test/browser/support/openPreview';

const ANIMATION_DELAY_MS = 350;
const TALL_HEIGHT = 1500;

/**
 * Opens the app with `scene.options`, runs `scene.prepare(driver)` and saves a
 * screenshot. Returns a description of each problem found.
 */
export async function captureScene(
  browser,
  { scene, variant, outputPath, isTall },
) {
  const [viewportName, colorScheme, language] = variant.split('-');
  const { width, height } = VIEWPORTS[viewportName];
  const page = await openPreview(browser, {
    ...scene.options,
    viewport: { width, height: isTall ? TALL_HEIGHT : height },
    colorScheme,
    language,
  });
  const problems = [];
  try {
    await scene.prepare?.(createDriver(page, language));
  } catch (error) {
    problems.push(error.message);
  }
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  await page.screenshot({ path: outputPath });
  problems.push(...(await findAccessibilityViolations(page)));
  await page.context().close();
  return problems;
}
