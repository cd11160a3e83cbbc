import {createRoot} from 'react-dom/client';

import {loadFonts} from './fonts';

const MAX_PHONE_WIDTH = 600;

/**
 * A phone-sized viewport shows the app alone. A wider one shows the panel, which
 * embeds this same page in a phone-sized frame.
 */
async function renderPreview() {
  const root = createRoot(document.getElementById('root')!);
  await loadFonts();
  if (window.innerWidth <= MAX_PHONE_WIDTH) {
    const {launchApp} = await import('./phone/launchApp');
    root.render(await launchApp());
  } else {
    const {DesktopPreview} = await import('./panel/DesktopPreview');
    root.render(<DesktopPreview />);
  }
}

renderPreview();
