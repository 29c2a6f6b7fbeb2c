const REPORTED_IMPACTS = ['serious', 'critical'];

/** Runs axe-core on the page and returns its serious and critical findings. */
export async function findAccessibilityViolations(page) {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() =>
    window.axe.run({ exclude: '#system-ui' }, { resultTypes: ['violations'] }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(node => REPORTED_IMPACTS.includes(node.impact))
      .map(node => ({ rule: id, html: node.html, cause: node.failureSummary })),
  );
}
