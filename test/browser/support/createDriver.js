import fs from 'fs';
import { createI18n } from '../../../src/i18n/createI18n';

/** Returns the actions of a user on `page`, and `t` for the page's language. */
export function createDriver(page, language = 'en') {
  const { t } = createI18n(language);
  const getControl = (name, role = 'button') =>
    page.getByRole(role, { name, exact: true });
  const pressControl = (name, role) => getControl(name, role).click();
  const selectOption = name => pressControl(name, 'radio');
  const enterText = (label, text) => getControl(label, 'textbox').fill(text);

  return {
    page,
    t,
    getControl,
    pressControl,
    selectOption,
    enterText,
    openTab: tabName => pressControl(t(`tabs.${tabName}`), 'tab'),

    async chooseOption(label, optionLabel) {
      await pressControl(new RegExp(`^${label}: `));
      await page.getByRole('dialog').waitFor();
      if (await getControl(t('common.search'), 'textbox').isVisible()) {
        await enterText(t('common.search'), optionLabel);
      }
      await selectOption(optionLabel);
    },

    /** Returns the text of the screen on top, without the screens under it. */
    readScreenText: () =>
      page.locator('[data-testid="screen"]:not([inert])').innerText(),

    /** Runs `startDownload` and resolves to the bytes of the file that it shares. */
    async downloadFile(startDownload) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        startDownload(),
      ]);
      return fs.readFileSync(await download.path());
    },

    /** Switches a stand-in to another outcome, as the panel does. */
    setStandIn: (id, value) =>
      page.evaluate(
        values => window.standInControls.setValue(...values),
        [id, value],
      ),

    runStandInAction: id =>
      page.evaluate(actionId => window.standInControls.runAction(actionId), id),
  };
}
