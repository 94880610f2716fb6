// The strings that cross the web view's bridge. A page message is a token, a space and JSON.
import { pageMessageSchema, type PageCommand, type PageMessage } from './messages';
import type { HelloMessage } from './messages/connectionMessages';

export const HELLO_MESSAGE: HelloMessage = 'scanbrowser:hello';

/**
 * Returns the script that hands `command` to the page script as a JSON string. With `origin`,
 * a document of another origin that has replaced the addressee never sees the command.
 */
export function createCommandScript(command: PageCommand, token: string, origin?: string): string {
  const guard = origin === undefined ? '' : `if(location.origin===${JSON.stringify(origin)})`;
  const argument = JSON.stringify(JSON.stringify({ token, command }));
  return `${guard}window.__scanBrowser?.(${argument});true;`;
}

export function readToken(data: string): string {
  return data.slice(0, Math.max(0, data.indexOf(' ')));
}

/** Returns `null` unless the text after the token is a valid page message. */
export function parsePageMessage(data: string): PageMessage | null {
  try {
    return pageMessageSchema.parse(JSON.parse(data.slice(data.indexOf(' ') + 1)));
  } catch {
    return null;
  }
}
