import type { CDPSession, Page } from '@playwright/test';

export interface TouchPoint {
  readonly x: number;
  readonly y: number;
}

const MOVE_STEP_COUNT = 8;

/** Sends touch events through the DevTools protocol, as a touch screen does. */
export class Touchscreen {
  private points: readonly TouchPoint[] = [];

  private constructor(private readonly session: CDPSession) {}

  static async attach(page: Page): Promise<Touchscreen> {
    return new Touchscreen(await page.context().newCDPSession(page));
  }

  /** Adds a finger at each of `points`. */
  async press(...points: readonly TouchPoint[]): Promise<void> {
    await this.dispatch('touchStart', [...this.points, ...points]);
  }

  /** Moves each finger in a straight line to the target with its index. */
  async moveTo(...targets: readonly TouchPoint[]): Promise<void> {
    const starts = this.points;
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const points = starts.map((start, index) =>
        interpolate(start, targets[index] ?? start, step / MOVE_STEP_COUNT),
      );
      await this.dispatch('touchMove', points);
    }
  }

  async release(): Promise<void> {
    await this.dispatch('touchEnd', []);
  }

  async tap(point: TouchPoint): Promise<void> {
    await this.press(point);
    await this.release();
  }

  async drag(start: TouchPoint, end: TouchPoint): Promise<void> {
    await this.press(start);
    await this.moveTo(end);
    await this.release();
  }

  private async dispatch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: readonly TouchPoint[],
  ): Promise<void> {
    this.points = points;
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

function interpolate(start: TouchPoint, end: TouchPoint, fraction: number): TouchPoint {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}
