import {ensureProgram} from '../../scripts/programs';

export const launchOptions = (): {executablePath: string; args: string[]} => ({
  executablePath: ensureProgram('chromium'),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    // A full Chromium would load its address bar's own pages for every test.
    '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,InitialWebUI',
  ],
});

export const PHONE = {
  viewport: {width: 390, height: 844},
  hasTouch: true,
  isMobile: true,
};
