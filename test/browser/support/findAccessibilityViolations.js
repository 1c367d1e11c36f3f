const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Runs axe on `page`, and describes each serious or critical violation. */
export async function findAccessibilityViolations(page) {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}
