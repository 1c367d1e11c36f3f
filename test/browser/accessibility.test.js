import { NEW_YORK_EXAMPLE } from '../helpers/examples';
import { findAccessibilityViolations } from './support/findAccessibilityViolations';
import { setUpBrowser } from './support/setUpBrowser';

const openApp = setUpBrowser();

test.each([
  ['phone', 'light'],
  ['desktop', 'dark'],
])(
  'no tab has a serious violation on %s in %s',
  async (viewport, colorScheme) => {
    const app = await openApp({ ...NEW_YORK_EXAMPLE, viewport, colorScheme });
    const violations = [];
    for (const tabName of [
      'Build',
      'Markets',
      'Lists',
      'History',
      'Settings',
    ]) {
      await app.openTab(tabName);
      await app.page.mouse.move(0, 0);
      violations.push(...(await findAccessibilityViolations(app.page)));
    }
    expect(violations).toEqual([]);
  },
);
