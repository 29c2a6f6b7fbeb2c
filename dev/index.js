// The entry point of the browser preview.
import { applyPageColors, loadFonts } from './preview/pageStyle';
import { readPreviewOptions } from './preview/previewOptions';
import { renderFrame } from './preview/frame/renderFrame';
import { startApp } from './preview/startApp';

const MIN_FRAMED_WINDOW_WIDTH = 800;

async function startPreview() {
  const options = readPreviewOptions(window.location.search);
  applyPageColors();
  await loadFonts();
  if (options.allowsFrame && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
    renderFrame(options);
  } else {
    await startApp(options);
  }
}

startPreview().catch(error => {
  document.body.className = 'preview-error';
  document.body.textContent = error.message;
  window.reportError(error);
});
