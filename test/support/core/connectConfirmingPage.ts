import type { Runtime } from '../../../src/core/createRuntime';
import { connectScriptedPage, createDoneReply, PAGE_URL } from './connectScriptedPage';

/** Connects a scripted page that confirms every delivery. It retains none of them. */
export function connectConfirmingPage(runtime: Runtime, onValue: (value: string) => void): void {
  const page = connectScriptedPage(runtime, PAGE_URL, (command) => {
    if (command.type !== 'deliver') return undefined;
    page.commands.length = 0;
    command.fields.forEach(({ text }) => onValue(text));
    return createDoneReply(command);
  });
}
