import type { CancelTimer, Clock } from '../common/Clock';

const MIN_OFFER_INTERVAL_MS = 20;
const MAX_OPEN_OFFER_COUNT = 500;

interface TokenOffersOptions {
  clock: Clock;
  generateId(): string;
  sendOffer(token: string): void;
}

/**
 * Issues the tokens that authenticate page messages. The web view injects scripts into the top
 * document alone, so a message that carries an offered token cannot come from a cross-origin frame.
 */
export class TokenOffers {
  private openTokens: string[] = [];
  private cancelCooldown: CancelTimer | null = null;
  private isOfferRequested = false;

  constructor(private readonly options: TokenOffersOptions) {}

  /** Sends a new token. Any frame can cause a request, so the rate is limited. */
  requestOffer(): void {
    this.isOfferRequested = this.cancelCooldown !== null;
    if (this.isOfferRequested) return;
    this.cancelCooldown = this.options.clock.startTimer(MIN_OFFER_INTERVAL_MS, () => {
      this.cancelCooldown = null;
      if (this.isOfferRequested) this.requestOffer();
    });
    const token = this.options.generateId();
    this.openTokens = [...this.openTokens, token].slice(-MAX_OPEN_OFFER_COUNT);
    this.options.sendOffer(token);
  }

  isOpen(token: string): boolean {
    return this.openTokens.includes(token);
  }

  /** Closes the offer of `token` and all earlier ones. A later one may be in a newer document. */
  acceptOffer(token: string): void {
    this.openTokens = this.openTokens.slice(this.openTokens.indexOf(token) + 1);
  }

  revokeOffers(): void {
    this.cancelCooldown?.();
    this.cancelCooldown = null;
    this.openTokens = [];
  }
}
