import type { PageCommand, PageMessage, PageMessageOf } from '../../../src/core/bridge/messages';
import type { DeliveryCommand } from '../../../src/core/bridge/messages/deliveryMessages';
import { HELLO_MESSAGE } from '../../../src/core/bridge/wireFormat';
import type { Runtime } from '../../../src/core/createRuntime';

export const PAGE_URL = 'https://wms.example.test/receiving';

export interface ScriptedPage {
  /** Every command after the handshake, in order. */
  commands: PageCommand[];
  send(message: PageMessage): void;
}

/**
 * Stands in for a document with the page script, for tests without a DOM. It uses the real wire
 * format, and answers each command with the message that `createReply` returns, if any.
 */
export function connectScriptedPage(
  { bridge, browser }: Runtime,
  url: string,
  createReply: (command: PageCommand) => PageMessage | undefined = () => undefined,
): ScriptedPage {
  const commands: PageCommand[] = [];
  let pageToken: string | null = null;

  function send(message: PageMessage): void {
    browser.handleMessage(`${pageToken} ${JSON.stringify(message)}`, url);
  }

  function receiveCommand(json: string): void {
    const { token, command } = JSON.parse(json) as { token: string; command: PageCommand };
    pageToken ??= token;
    if (command.type !== 'connect') commands.push(command);
    const reply: PageMessage | undefined =
      command.type === 'connect' ? { type: 'ready', url } : createReply(command);
    if (reply) void Promise.resolve(reply).then(send);
  }

  const location = new URL(url);
  bridge.attach((script) =>
    new Function('window', 'location', script)({ __scanBrowser: receiveCommand }, location),
  );
  browser.handleMessage(HELLO_MESSAGE, url);
  return { commands, send };
}

/** Returns the reply of a page that has carried out the delivery. */
export function createDoneReply({
  deliveryId,
  expectedContext,
}: DeliveryCommand): PageMessageOf<'deliveryResult'> {
  return {
    type: 'deliveryResult',
    deliveryId,
    outcome: 'done',
    context: expectedContext,
    isBusy: false,
  };
}
