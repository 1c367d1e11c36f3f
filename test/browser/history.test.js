import { UK_EXAMPLE } from '../helpers/examples';
import { setUpBrowser } from './support/setUpBrowser';

const openApp = setUpBrowser();

async function openHistory() {
  const app = await openApp({
    ...UK_EXAMPLE,
    isPro: true,
    seed({ build, history }) {
      for (const productName of ['Sancerre', 'Rioja']) {
        build.getState().updateBuild({ productName });
        history.getState().saveCurrentBuild();
      }
    },
  });
  await app.openTab('History');
  await app.getControl(/^Rioja/).waitFor();
  return app;
}

async function swipeLeft({ page, getControl }, rowName, distance) {
  const { x, y, width, height } = await getControl(rowName).boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 10 - distance, y + height / 2, {
    steps: 12,
  });
  await page.mouse.up();
}

const listActionButtons = app => app.getControl(/^Actions for /);

test('swiping an entry deletes it', async () => {
  const app = await openHistory();
  await swipeLeft(app, /^Rioja/, 220);
  await app.page.getByText('Deleted Rioja').waitFor();
  expect(await listActionButtons(app).count()).toBe(1);
});

test('Undo after a swipe puts both rows back in place', async () => {
  const app = await openHistory();
  const getRowBoxes = () =>
    Promise.all(
      [/^Rioja/, /^Sancerre/].map(name => app.getControl(name).boundingBox()),
    );
  const expectedBoxes = await getRowBoxes();
  await swipeLeft(app, /^Rioja/, 220);
  await app.pressControl('Undo');
  await app.getControl(/^Rioja/).waitFor();
  expect(await getRowBoxes()).toEqual(expectedBoxes);
});

test('the context menu deletes an entry', async () => {
  const app = await openHistory();
  await app.getControl(/^Rioja/).click({ button: 'right' });
  await app.pressControl('Delete');
  await app.page.getByText('Deleted Rioja').waitFor();
  expect(await listActionButtons(app).count()).toBe(1);
});
