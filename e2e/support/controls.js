export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).last();

export const pressButton = (page, name) => getButton(page, name).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const selectOption = (page, name) =>
  page.getByRole('radio', { name }).click();

export const fillField = (page, name, text) =>
  page.getByLabel(name, { exact: true }).fill(text);

/** Taps the row of a wheel that is `rowOffset` rows below the selected one. */
export async function turnWheel(page, name, rowOffset) {
  const wheel = page.getByRole('slider', { name });
  const { width, height } = await wheel.boundingBox();
  await wheel.click({
    position: { x: width / 2, y: height / 2 + (rowOffset * height) / 5 },
  });
}

/** Answers the import screen's file picker with `text`. */
export async function chooseCsvFile(page, text) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'drinks.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}
