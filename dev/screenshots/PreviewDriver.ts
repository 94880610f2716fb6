import type { FrameLocator, Locator, Page } from 'playwright-core';
import type { TabParamList } from '../../src/screens/common/routes';
import { WIDE_LAYOUT_MIN_WIDTH } from '../../src/ui/tokens';
import type { DevSession } from '../DevSession';
import type { FaultName } from '../simulator/Simulator';

type TextMatcher = string | RegExp;

/** Operates the preview as a user does, and reaches its runtime and fakes. */
export class PreviewDriver {
  constructor(readonly page: Page) {}

  get isWide(): boolean {
    return (this.page.viewportSize()?.width ?? 0) >= WIDE_LAYOUT_MIN_WIDTH;
  }

  /** The page inside the Browser tab. */
  get webPage(): FrameLocator {
    return this.page.frameLocator('iframe');
  }

  openTab(name: keyof TabParamList): Promise<void> {
    return this.press(name, 'tab');
  }

  /** Opens the Settings row whose title is `title`. */
  async openSetting(title: string): Promise<void> {
    await this.openTab('Settings');
    await this.press(new RegExp(`^${title},`));
  }

  /** A string matches the whole label. Of several matches, the last is in the topmost layer. */
  press(name: TextMatcher, role: 'button' | 'radio' | 'switch' | 'tab' = 'button'): Promise<void> {
    return this.page.getByRole(role, { name, exact: true }).last().click();
  }

  fill(name: TextMatcher, text: string): Promise<void> {
    return this.page.getByRole('textbox', { name, exact: true }).last().fill(text);
  }

  /** Presses each of `digits` on the PIN keypad. */
  async typeDigits(digits: string): Promise<void> {
    for (const digit of digits) await this.press(digit);
  }

  async enterPin(pin: string): Promise<void> {
    await this.typeDigits(pin);
    await this.press('Confirm PIN');
  }

  /** Waits for `text` and scrolls it into view. */
  async waitForText(text: TextMatcher): Promise<Locator> {
    const locator = this.page.getByText(text).filter({ visible: true }).last();
    await locator.scrollIntoViewIfNeeded();
    return locator;
  }

  /** Waits until the open page can receive scans. */
  async waitForPage(): Promise<void> {
    await this.page.waitForFunction(() => devSession?.runtime.bridge.document?.url);
  }

  /** Sends `text` from the fake barcode scanner. */
  async scanBarcode(text: string): Promise<void> {
    await this.evaluate(({ simulator }, barcode) => simulator.sendBarcode(barcode), text);
  }

  activateFault(faultName: FaultName): Promise<void> {
    return this.evaluate(({ simulator }, name) => simulator.setFault(name, true), faultName);
  }

  /** Runs `action` in the browser, so it can use no variable of its own file except `argument`. */
  async evaluate<Result, Argument = undefined>(
    action: (session: DevSession, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    await this.page.waitForFunction(() => globalThis.devSession !== undefined);
    return this.page.evaluate(`(${action})(devSession, ${JSON.stringify(argument)})`);
  }
}
