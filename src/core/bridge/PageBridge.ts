import { getOrigin } from '../browser/webUrl';
import type { Clock } from '../common/Clock';
import { ListenerSet } from '../common/ListenerSet';
import type { Unsubscribe } from '../common/Unsubscribe';
import type { PageCommand, PageMessage, PageMessageOf } from './messages';
import type { PageSettings } from './messages/connectionMessages';
import { PageLifecycle, type PageDocument } from './PageLifecycle';
import { TokenOffers } from './TokenOffers';
import { createCommandScript, HELLO_MESSAGE, parsePageMessage, readToken } from './wireFormat';

export const MAX_MESSAGE_LENGTH = 64 * 1024;

/** The web view runs the page script in its blank page and its error page too. */
const EMPTY_PAGE_PATTERN = /^(about:blank|chrome-error:)/;

interface RequestOptions<Response> {
  timeoutMs: number;
  /** Raises `MAX_MESSAGE_LENGTH` while the request is pending. */
  maxMessageLength?: number;
  isResponse?(message: Response): boolean;
}

interface PendingRequest {
  maxMessageLength: number;
  cancel(): void;
}

/** Exchanges commands and validated messages with the page script of the top document. */
export class PageBridge {
  /** True while the Browser is not showing or the page is covered. */
  isSuspended = false;
  private readonly clock: Clock;
  private readonly lifecycle: PageLifecycle;
  private readonly tokenOffers: TokenOffers;
  private readonly messageListeners = new ListenerSet<PageMessage>();
  private readonly stateListeners = new ListenerSet();
  private readonly pendingRequests = new Set<PendingRequest>();
  private injectScript: ((script: string) => void) | null = null;
  private urlFilter: (url: string) => boolean = () => true;
  private settings: PageSettings | null = null;
  private lostDocument: PageDocument | null = null;
  /** Saves parsing the same URL for every message. */
  private verifiedSenderUrl: string | null = null;

  constructor({ clock, generateId }: { clock: Clock; generateId(): string }) {
    this.clock = clock;
    this.lifecycle = new PageLifecycle({
      clock,
      onChange: () => this.stateListeners.emitEvent(),
      onNavigationAbandoned: () => this.sendCommand({ type: 'resume' }),
    });
    this.tokenOffers = new TokenOffers({
      clock,
      generateId,
      sendOffer: (token) => {
        if (!this.settings) return;
        const command: PageCommand = { type: 'connect', settings: this.settings };
        this.injectScript?.(createCommandScript(command, token));
      },
    });
  }

  /** The open document, or during a navigation the one that is being replaced. */
  get document(): PageDocument | null {
    return this.lifecycle.document;
  }

  get isNavigating(): boolean {
    return this.lifecycle.isNavigating;
  }

  attach(injectScript: (script: string) => void): Unsubscribe {
    this.injectScript = injectScript;
    return () => {
      if (this.injectScript === injectScript) this.injectScript = null;
    };
  }

  /** Takes untrusted `data` from any frame. Whatever fails a check is dropped. */
  handleMessage(data: string, senderUrl: string): void {
    if (data === HELLO_MESSAGE) return this.tokenOffers.requestOffer();
    if (!this.isLengthAllowed(data.length)) return;
    const token = readToken(data);
    if (token === this.document?.token) this.handleDocumentMessage(data, senderUrl);
    else if (this.tokenOffers.isOpen(token)) this.handleHandshakeReply(data, senderUrl, token);
  }

  setLoading(isLoading: boolean): void {
    this.lifecycle.setViewLoading(isLoading);
    if (!isLoading) this.tokenOffers.requestOffer();
  }

  /** Holds scans until the next document. Call it only when the top document is being replaced. */
  handleNavigationStart(): void {
    this.lifecycle.startNavigation({ isUnloaded: false });
  }

  /** Forgets the document after a failed load, a dead renderer or a return to the blank page. */
  handlePageLost(): void {
    this.lostDocument = this.document ?? this.lostDocument;
    this.tokenOffers.revokeOffers();
    this.lifecycle.setDocument(null);
    this.pendingRequests.forEach((request) => request.cancel());
  }

  /** Undoes `handlePageLost`, for a web view that kept its document behind a failed load. */
  restoreLostPage(): void {
    this.lifecycle.setDocument(this.lostDocument);
    this.sendCommand({ type: 'resume' });
  }

  setSuspended(isSuspended: boolean): void {
    this.isSuspended = isSuspended;
    this.stateListeners.emitEvent();
  }

  setUrlFilter(urlFilter: (url: string) => boolean): void {
    this.urlFilter = urlFilter;
  }

  isUrlAllowed(url: string): boolean {
    return this.urlFilter(url);
  }

  setPageSettings(settings: PageSettings): void {
    this.settings = settings;
    this.sendCommand({ type: 'updateSettings', settings });
  }

  /** Returns `false` if no document is open. */
  sendCommand(command: PageCommand): boolean {
    if (!this.document || !this.injectScript) return false;
    this.injectScript(createCommandScript(command, this.document.token, this.document.origin));
    return true;
  }

  subscribe<Type extends PageMessage['type']>(
    type: Type,
    listener: (message: PageMessageOf<Type>) => void,
  ): Unsubscribe {
    return this.messageListeners.addListener((message) => {
      if (message.type === type) listener(message as PageMessageOf<Type>);
    });
  }

  /** Calls `listener` when `document`, `isNavigating` or `isSuspended` may have changed. */
  subscribeToState(listener: () => void): Unsubscribe {
    return this.stateListeners.addListener(listener);
  }

  /** Sends `command`. Resolves to `null` without a document, on timeout, or if the page is lost. */
  request<Type extends PageMessage['type']>(
    command: PageCommand,
    responseType: Type,
    options: RequestOptions<PageMessageOf<Type>>,
  ): Promise<PageMessageOf<Type> | null> {
    const { timeoutMs, maxMessageLength = MAX_MESSAGE_LENGTH, isResponse = () => true } = options;
    return new Promise((resolve) => {
      const finishRequest = (response: PageMessageOf<Type> | null): void => {
        cancelTimer();
        unsubscribe();
        this.pendingRequests.delete(request);
        resolve(response);
      };
      const request = { maxMessageLength, cancel: () => finishRequest(null) };
      const cancelTimer = this.clock.startTimer(timeoutMs, request.cancel);
      const unsubscribe = this.subscribe(responseType, (message) => {
        if (isResponse(message)) finishRequest(message);
      });
      this.pendingRequests.add(request);
      if (!this.sendCommand(command)) request.cancel();
    });
  }

  dispose(): void {
    this.injectScript = null;
    this.handlePageLost();
  }

  private isLengthAllowed(length: number): boolean {
    if (length <= MAX_MESSAGE_LENGTH) return true;
    return [...this.pendingRequests].some((request) => length <= request.maxMessageLength);
  }

  private handleHandshakeReply(data: string, senderUrl: string, token: string): void {
    const message = parsePageMessage(data);
    if (message?.type !== 'ready') return;
    const { url } = message;
    const origin = getOrigin(url);
    this.tokenOffers.acceptOffer(token);
    // The token proves that this is the top document. A sandboxed one cannot prove its URL.
    const isUsable = origin === getOrigin(senderUrl) && !EMPTY_PAGE_PATTERN.test(url);
    if (!isUsable) return this.lifecycle.setDocument(null);
    this.verifiedSenderUrl = senderUrl;
    this.lifecycle.setDocument({ token, url, origin });
    this.messageListeners.emitEvent(message);
  }

  private handleDocumentMessage(data: string, senderUrl: string): void {
    if (senderUrl !== this.verifiedSenderUrl && getOrigin(senderUrl) !== this.document?.origin)
      return;
    const message = parsePageMessage(data);
    // A connected document answers each further offer with `ready`.
    if (!message || message.type === 'ready') return;
    if (message.type === 'navigating') this.lifecycle.startNavigation(message);
    this.messageListeners.emitEvent(message);
  }
}
