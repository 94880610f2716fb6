import Constants from 'expo-constants';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import type { Services } from '../../src/app/Services';
import { systemClock } from '../../src/core/common/Clock';
import type { Dialogs, PickedFile, TextFile } from '../../src/core/common/systemServices';
import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import { FakeFeedbackPlayer } from '../fakes/FakeFeedbackPlayer';
import { FakeScreenWakeLock } from '../fakes/FakeScreenWakeLock';
import { openSqlJsConnection } from '../fakes/openSqlJsConnection';
import { PreviewPageView } from './PreviewPageView';

/** Returns a browser's stand-ins for the phone's system services. Nothing survives a reload. */
export function createPreviewServices(
  dialogs: Dialogs,
): Omit<Services, 'deviceServices' | 'secureStore'> {
  const showPreviewMessage = (title: string, message: string): Promise<void> =>
    dialogs.showMessage({ title: `Preview: ${title}`, message });
  return {
    clock: systemClock,
    generateId: () => crypto.randomUUID(),
    openSqlConnection: async () =>
      openSqlJsConnection(await initSqlJs({ locateFile: (fileName) => `/vendor/${fileName}` })),
    appLifecycle: new FakeAppLifecycle(),
    feedbackPlayer: new FakeFeedbackPlayer(),
    screenWakeLock: new FakeScreenWakeLock(),
    printer: { printHtml },
    systemLinks: {
      openAppSettings: () =>
        showPreviewMessage('system settings', 'A phone opens its settings here.'),
      openExternalUrl: (url) => showPreviewMessage('another app', url),
    },
    PageView: PreviewPageView,
    dialogs,
    sharing: { shareUrl: (url) => showPreviewMessage('share sheet', url), shareFile: downloadFile },
    filePicker: { pickFile },
    appVersion: Constants.expoConfig?.version ?? '',
  };
}

async function downloadFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file ? { fileName: file.name, byteCount: file.size, readText: () => file.text() } : null,
      );
    };
    input.click();
  });
}

async function printHtml(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
  frame.remove();
}
