// Films the app as stills with chosen lengths, so that a slow machine makes the same video as a fast one.
import type { Locator, Page } from '@playwright/test';
import { stillOf } from './stage';

export interface Shot {
  screen: Buffer;
  step: number;
  seconds: number;
  /** A fingertip, in the page's pixels. */
  touch?: { x: number; y: number; radius: number };
}

const TOUCH_RADII = [34, 30, 26, 23, 20, 20, 20, 20];
const FRAME_SECONDS = 0.05;
const KEY_SECONDS = 0.2;
const SCROLL_FRAMES = 12;

export class Film {
  readonly shots: Shot[] = [];
  /** The screen that stands for the video in the list. */
  poster?: { screen: Buffer; top: number };
  step = 0;

  /** Set `page` to cut to another device. */
  constructor(public page: Page) {}

  /** Moves on to the next caption, and gives time to read it. */
  async nextStep(seconds = 1.8): Promise<void> {
    this.step += 1;
    await this.hold(seconds);
  }

  async hold(seconds: number): Promise<void> {
    this.add(await stillOf(this.page), seconds);
  }

  /** Takes the poster from the last still, starting `top` pixels down. */
  usePoster(top: number): void {
    this.poster = { screen: this.shots.at(-1)!.screen, top };
  }

  async tapAt(x: number, y: number): Promise<void> {
    this.touch(x, y);
    await this.page.mouse.click(x, y);
  }

  async tap(target: Locator): Promise<void> {
    await this.pointAt(target);
    await target.click();
  }

  /** Shows a tap without making it, for buttons that open the system's own dialogs. */
  async pointAt(target: Locator): Promise<void> {
    const { x, y, width, height } = (await target.boundingBox())!;
    this.touch(x + width / 2, y + height / 2);
  }

  async type(target: Locator, text: string): Promise<void> {
    await this.tap(target);
    await target.clear();
    for (const key of text) {
      await this.page.keyboard.type(key);
      await this.hold(KEY_SECONDS);
    }
    await this.hold(0.5);
  }

  /** Scrolls whatever is in the middle of the screen. */
  async scroll(pixels: number): Promise<void> {
    const { width, height } = this.page.viewportSize()!;
    await this.page.mouse.move(width / 2, height / 2);
    const eased = (frame: number): number => (1 - Math.cos((Math.PI * frame) / SCROLL_FRAMES)) / 2;
    for (let frame = 0; frame < SCROLL_FRAMES; frame++) {
      await this.page.mouse.wheel(0, pixels * (eased(frame + 1) - eased(frame)));
      await this.hold(FRAME_SECONDS);
    }
  }

  private touch(x: number, y: number): void {
    const { screen } = this.shots.at(-1)!;
    for (const radius of TOUCH_RADII) this.add(screen, FRAME_SECONDS, { x, y, radius });
  }

  private add(screen: Buffer, seconds: number, touch?: Shot['touch']): void {
    this.shots.push({ screen, seconds, touch, step: this.step });
  }
}
