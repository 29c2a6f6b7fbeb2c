import { createRoot } from 'react-dom/client';
import { Frame } from './Frame';

/** @param {import('../previewOptions').PreviewOptions} options */
export function renderFrame(options) {
  createRoot(document.getElementById('root')).render(
    <Frame options={options} />,
  );
}
