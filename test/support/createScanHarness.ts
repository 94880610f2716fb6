import type { Page } from 'playwright-core';
import type { CoreServices } from '../../src/core/createRuntime';
import { attachChromiumPage, type BridgeFaults } from './browser/attachChromiumPage';
import { createTestRuntime, type TestRuntime } from './core/createTestRuntime';

export interface ScanHarness extends TestRuntime {
  close(): Promise<void>;
}

export interface ScanHarnessOptions {
  faults?: BridgeFaults;
  services?: Partial<CoreServices>;
}

/**
 * Runs the real core, SQLite and the built page script with `page` as the web view; the caller
 * navigates it. `configuration` is a parsed configuration file and goes through the real import,
 * so an invalid one rejects with the import's message.
 */
export async function createScanHarness(
  page: Page,
  configuration: unknown,
  { faults, services }: ScanHarnessOptions = {},
): Promise<ScanHarness> {
  const testRuntime = await createTestRuntime(configuration, services);
  const { detach } = await attachChromiumPage(page, testRuntime.runtime.browser, faults);
  return {
    ...testRuntime,
    async close() {
      await detach();
      await testRuntime.runtime.close();
    },
  };
}
