import type {Locator, Page} from '@playwright/test';
import {DEMO_PASSWORD} from '../../stand-in/accounts';
import {Fingers} from './fingers';

export interface VideoState {
  time: number;
  frames: number;
  width: number;
  paused: boolean;
}

/** Drives the preview as a person would: by the labels of what is on screen. */
export class Phone {
  readonly fingers: Fingers;

  constructor(
    readonly page: Page,
    readonly url: string,
  ) {
    this.fingers = new Fingers(page);
  }

  /** Hidden screens and a page just turned away stay mounted, so only what shows counts. */
  control(label: string | RegExp): Locator {
    return this.page
      .getByLabel(label, {exact: true})
      .and(this.page.locator(':not([aria-hidden=true] *)'))
      .filter({visible: true});
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  /** A tile or a row, whose label starts with its name. */
  named(name: string): Locator {
    return this.control(new RegExp(`^${name.replace(/[^\w ]/g, '\\$&')}(,|$)`));
  }

  tap(label: string | RegExp): Promise<void> {
    return this.control(label).last().tap();
  }

  tab(name: string): Promise<void> {
    return this.page.getByRole('tab', {name}).tap();
  }

  async signIn(username = 'employee', password = DEMO_PASSWORD): Promise<void> {
    if (!this.page.url().startsWith(this.url)) {
      await this.page.goto(this.url);
    }
    await this.control('Username').fill(username);
    await this.control('Password').fill(password);
    await this.tap('Sign in');
  }

  /** Signs in and reaches the grid of the 20-camera site. */
  async openGrid(username = 'employee'): Promise<void> {
    await this.signIn(username);
    if (username === 'manager') {
      await this.named('High Street Store').tap();
    }
    await this.control('Next page').waitFor();
  }

  /** Waits until that many pictures say that they are live. */
  async untilLive(count: number): Promise<void> {
    await this.control(/, Live$/)
      .nth(count - 1)
      .waitFor();
  }

  async chooseCameras(...names: string[]): Promise<void> {
    await this.named('Cameras').tap();
    for (const name of names) {
      await this.page.getByRole('switch', {name, exact: true}).tap();
    }
    await this.tap('Done');
  }

  videos(): Promise<VideoState[]> {
    return this.page.evaluate(() =>
      [...document.querySelectorAll('video')].map(video => ({
        time: video.currentTime,
        frames: video.getVideoPlaybackQuality().totalVideoFrames,
        width: video.videoWidth,
        paused: video.paused,
      })),
    );
  }

  /** Brushes every screen twice a second once the app has loaded, since bars fade only on an untouched one. */
  async keepBars(): Promise<void> {
    await this.page.addInitScript(() =>
      setInterval(() => {
        const brushed = new AbortController();
        // At the document, the event would cancel a real press.
        document.documentElement.addEventListener(
          'touchcancel',
          event => event.stopPropagation(),
          {signal: brushed.signal},
        );
        for (const screen of document.querySelectorAll('.layer')) {
          screen
            .querySelector('button')
            ?.dispatchEvent(new Event('touchcancel', {bubbles: true}));
        }
        brushed.abort();
      }, 500),
    );
  }

  /** Gives the page a phone's notch and home bar, which lie at the sides when it is sideways. */
  async setInsets(): Promise<void> {
    const {width = 0, height = 0} = this.page.viewportSize() ?? {};
    const sideways = width > height && height < 500;
    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: sideways
        ? {top: 0, bottom: 21, left: 47, right: 47}
        : {top: 47, bottom: 34, left: 0, right: 0},
    });
  }

  /** Headless Chromium never hides a page, so this tells the page that it has. */
  setBackground(hidden: boolean): Promise<void> {
    return this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      hidden ? 'hidden' : 'visible',
    );
  }
}
