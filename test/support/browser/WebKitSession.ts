import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { findFreePort } from '../findFreePort';
import { waitUntil } from '../waitUntil';
import type { PageDriver } from './createScanActions';

const WEBDRIVER_KEYS: Record<string, string> = { '\n': '\uE006', '\t': '\uE004' };

async function sendRequest(method: string, url: string, body?: object) {
  const response = await fetch(url, { method, body: body && JSON.stringify(body) });
  const { value } = await response.json();
  if (!response.ok) throw new Error(`WebDriver ${method} ${url} failed: ${JSON.stringify(value)}`);
  return value;
}

/** Drives WebKitGTK through its WebDriver server. It needs a display, such as xvfb-run's. */
export class WebKitSession implements PageDriver {
  private constructor(
    private readonly driverProcess: ChildProcess,
    private readonly sessionUrl: string,
  ) {}

  static async start() {
    const port = await findFreePort();
    const driverUrl = `http://127.0.0.1:${port}`;
    const driverProcess = spawn('WebKitWebDriver', [`--port=${port}`], { stdio: 'ignore' });
    await once(driverProcess, 'spawn');
    await waitUntil(() => fetch(`${driverUrl}/status`).then(Boolean, () => false));
    const { sessionId } = await sendRequest('POST', `${driverUrl}/session`, { capabilities: {} });
    return new WebKitSession(driverProcess, `${driverUrl}/session/${sessionId}`);
  }

  openUrl = (url: string) => this.sendCommand('url', { url });

  evaluate = (expression: string) =>
    this.sendCommand('execute/sync', { script: 'return eval(arguments[0])', args: [expression] });

  click = async (selector: string) => {
    const element = await this.sendCommand('element', { using: 'css selector', value: selector });
    await this.sendCommand(`element/${Object.values(element)[0]}/click`, {});
  };

  typeText = async (text: string, keyIntervalMs = 0) => {
    const actions = [...text].flatMap((character) => {
      const value = WEBDRIVER_KEYS[character] ?? character;
      const pause = keyIntervalMs > 0 ? [{ type: 'pause', duration: keyIntervalMs }] : [];
      return [{ type: 'keyDown', value }, { type: 'keyUp', value }, ...pause];
    });
    await this.sendCommand('actions', { actions: [{ type: 'key', id: 'keyboard', actions }] });
  };

  async close() {
    await sendRequest('DELETE', this.sessionUrl).finally(() => this.driverProcess.kill());
  }

  private sendCommand(path: string, body: object) {
    return sendRequest('POST', `${this.sessionUrl}/${path}`, body);
  }
}
