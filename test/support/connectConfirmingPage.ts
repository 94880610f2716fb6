import type { Runtime } from '../../src/core/createRuntime';
import { connectScriptedPage } from './connectScriptedPage';

const PAGE_URL = 'https://wms.example.test/receiving';

/** Connects a scripted page that confirms every delivery. It retains none of them. */
export function connectConfirmingPage(runtime: Runtime, onValue: (value: string) => void): void {
  const page = connectScriptedPage(runtime, PAGE_URL, (command) => {
    if (command.type !== 'deliver') return undefined;
    page.commands.length = 0;
    command.fields.forEach(({ text }) => onValue(text));
    const { deliveryId, expectedContext: context } = command;
    return { type: 'deliveryResult', deliveryId, outcome: 'done', context, isBusy: false };
  });
}
