import type {Page} from '@playwright/test';

/** Puts an open page on a mobile link, or back on Wi-Fi. A desktop browser names neither. */
export const setCellular = (page: Page, cellular: boolean): Promise<void> =>
  page.evaluate(
    value => {
      const {connection} = navigator as unknown as {connection: EventTarget};
      Object.defineProperty(connection, 'type', {value, configurable: true});
      connection.dispatchEvent(new Event('change'));
    },
    cellular ? 'cellular' : 'wifi',
  );
