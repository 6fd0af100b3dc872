import type {CDPSession, Locator, Page} from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A point in an element, given as shares of its width and height. */
export async function pointIn(
  target: Locator,
  across = 0.5,
  down = 0.5,
): Promise<Point> {
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`${target} is not on screen`);
  }
  return {x: box.x + box.width * across, y: box.y + box.height * down};
}

/** Real touch events, through the DevTools protocol. */
export class Fingers {
  private readonly touching = new Map<number, Point>();
  private session?: Promise<CDPSession>;

  constructor(private readonly page: Page) {}

  async down(point: Point, id = 0): Promise<void> {
    this.touching.set(id, point);
    await this.send('touchStart', [...this.touching]);
  }

  async moveTo(to: Point, id = 0, steps = 6): Promise<void> {
    const from = this.touching.get(id) ?? to;
    for (let step = 1; step <= steps; step++) {
      const share = step / steps;
      this.touching.set(id, {
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      });
      await this.send('touchMove', [...this.touching]);
    }
  }

  async up(id = 0): Promise<void> {
    const point = this.touching.get(id);
    this.touching.delete(id);
    if (point) {
      await this.send('touchEnd', [[id, point]]);
    }
  }

  async cancel(): Promise<void> {
    this.touching.clear();
    await this.send('touchCancel', []);
  }

  async tap(point: Point): Promise<void> {
    await this.down(point);
    await this.up();
  }

  /**
   * A press for timing. The protocol dates any other touch first and then holds
   * it back for a frame, which no real finger waits for.
   */
  async hold(point: Point, duration: number): Promise<void> {
    await (
      await this.protocol()
    ).send('Input.synthesizeTapGesture', {
      ...point,
      duration,
      gestureSourceType: 'touch',
    });
  }

  async drag(from: Point, to: Point): Promise<void> {
    await this.down(from);
    await this.moveTo(to);
    await this.up();
  }

  /** Spreads two fingers from 40 dp apart to `width` dp. */
  async pinch({x, y}: Point, width: number): Promise<void> {
    await this.down({x: x - 20, y}, 0);
    await this.down({x: x + 20, y}, 1);
    for (let half = 25; half <= width / 2; half += 5) {
      await this.moveTo({x: x - half, y}, 0, 1);
      await this.moveTo({x: x + half, y}, 1, 1);
    }
    await this.up(1);
    await this.up(0);
  }

  private protocol(): Promise<CDPSession> {
    return (this.session ??= this.page.context().newCDPSession(this.page));
  }

  private async send(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points: [number, Point][],
  ): Promise<void> {
    const touchPoints = points.map(([id, point]) => ({id, ...point}));
    await (
      await this.protocol()
    ).send('Input.dispatchTouchEvent', {type, touchPoints});
  }
}
