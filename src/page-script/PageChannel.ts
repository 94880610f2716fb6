import type { PageCommand, PageCommandOf, PageMessage } from '../core/bridge/messages';
import type { HelloMessage, PageSettings } from '../core/bridge/messages/connectionMessages';
import { discoverWindows, observeWindows, type PageWindow } from './dom/windows';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(data: string): void };
    /** Receives a command from the app. */
    __scanBrowser?: (json: string) => void;
  }
}

const HELLO_MESSAGE: HelloMessage = 'scanbrowser:hello';

let nativeBridge: Window['ReactNativeWebView'];

type CommandHandler<Command> = (command: Command, isForThisDocument: boolean) => void;

/** The page script's end of the bridge. */
export class PageChannel {
  /** The app replaces these defaults during the handshake. */
  settings: PageSettings = {
    keyboard: { maxKeyIntervalMs: 30, terminator: 'enter', keyLayout: 'system' },
    isKioskLocked: false,
  };
  #token: string | null = null;
  readonly #unsentMessages: PageMessage[] = [];
  readonly #handlers = new Map<PageCommand['type'], CommandHandler<never>>();

  /** Starts the handshake. Call it after all command handlers are registered. */
  open(): void {
    discoverWindows();
    Object.defineProperty(window, '__scanBrowser', {
      value: (json: string) => this.#receive(json),
    });
    // A document that returns from the back/forward cache is a new document to the app.
    addEventListener('pageshow', (event) => {
      if (!event.persisted) return;
      this.#token = null;
      postToApp(HELLO_MESSAGE);
    });
    postToApp(HELLO_MESSAGE);
  }

  /** Sends `message`, or holds it until the handshake is complete. */
  send(message: PageMessage): void {
    if (this.#token === null) this.#unsentMessages.push(message);
    else postToApp(`${this.#token} ${JSON.stringify(message)}`);
  }

  /** `isForThisDocument` is false for a command that was addressed to the previous document. */
  onCommand<Type extends PageCommand['type']>(
    type: Type,
    handler: CommandHandler<PageCommandOf<Type>>,
  ): void {
    this.#handlers.set(type, handler);
  }

  /** Calls `callback` for the top window and each same-origin frame's window, now and later. */
  onWindow(callback: (view: PageWindow) => void): void {
    observeWindows(callback);
  }

  #receive(json: string): void {
    const { token, command } = JSON.parse(json) as { token: string; command: PageCommand };
    if (command.type === 'connect' || command.type === 'updateSettings')
      this.settings = command.settings;
    if (command.type === 'connect') {
      this.#token ??= token;
      this.send({ type: 'ready', url: location.href });
      this.#unsentMessages.splice(0).forEach((message) => this.send(message));
      discoverWindows();
    }
    this.#handlers.get(command.type)?.(command as never, token === this.#token);
  }
}

function postToApp(data: string): void {
  // The reference is kept, because a page can delete or replace the global.
  nativeBridge ??= window.ReactNativeWebView;
  nativeBridge?.postMessage(data);
}
