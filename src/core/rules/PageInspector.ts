import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FieldValue } from '../bridge/messages/deliveryMessages';
import type { PickedField, SelectorStatus } from '../bridge/messages/inspectionMessages';
import type { PageBridge } from '../bridge/PageBridge';
import type { Rule } from '../configuration/schemas/ruleSchema';
import type { ScanPipeline } from '../scanning/ScanPipeline';
import { extractFields } from './extractFields';

const SELECTOR_CHECK_TIMEOUT_MS = 1000;

export interface PickingState {
  /** `null` until the page has answered. */
  fieldCount: number | null;
  hasBlockedFrame: boolean;
  /** The result of the last tap. */
  selection: PickedField | 'blockedFrame' | null;
}

export type RuleTestResult =
  | { status: 'rejected'; errorText: string }
  /** The value does not fit, and `onMismatch` is `nextRule`. */
  | { status: 'skipped' }
  | { status: 'noPage'; fields: FieldValue[] }
  | { status: 'failed'; fields: FieldValue[]; errorText: string; missingSelectors: string[] }
  | { status: 'filled'; fields: FieldValue[]; fieldLabel: string | null };

interface PageInspectorOptions {
  bridge: PageBridge;
  scanning: ScanPipeline;
}

const INITIAL_PICKING_STATE: PickingState = {
  fieldCount: null,
  hasBlockedFrame: false,
  selection: null,
};

/** Answers the rule editor's questions about the open page. */
export class PageInspector {
  readonly store: StoreApi<{ picking: PickingState | null }> = createStore(() => ({
    picking: null,
  }));
  private readonly bridge: PageBridge;
  private readonly scanning: ScanPipeline;
  private resolvePick: ((field: PickedField | null) => void) | null = null;

  constructor({ bridge, scanning }: PageInspectorOptions) {
    this.bridge = bridge;
    this.scanning = scanning;
    bridge.subscribe('ready', () => {
      if (this.resolvePick) this.startPickingInDocument();
    });
    bridge.subscribe('fieldsOutlined', ({ fieldCount, hasBlockedFrame }) =>
      this.updatePicking({ fieldCount, hasBlockedFrame }),
    );
    bridge.subscribe('fieldPicked', ({ field }) => this.updatePicking({ selection: field }));
    bridge.subscribe('blockedFrameTapped', () => this.updatePicking({ selection: 'blockedFrame' }));
  }

  /** Starts Pick on page. Resolves to the confirmed field, or to `null` if picking is cancelled. */
  pickField(): Promise<PickedField | null> {
    this.cancelPicking();
    return new Promise((resolve) => {
      this.resolvePick = resolve;
      this.startPickingInDocument();
    });
  }

  confirmPicking(): void {
    const selection = this.store.getState().picking?.selection;
    if (selection && selection !== 'blockedFrame') this.finishPicking(selection);
  }

  cancelPicking(): void {
    this.finishPicking(null);
  }

  /** Resolves to one status for each selector, or to `null` if no page answers. */
  async checkSelectors(selectors: string[]): Promise<SelectorStatus[] | null> {
    const response = await this.bridge.request(
      { type: 'checkSelectors', selectors },
      'selectorsChecked',
      { timeoutMs: SELECTOR_CHECK_TIMEOUT_MS },
    );
    return response?.statuses ?? null;
  }

  /** Fills the rule's fields from `sampleValue`, with no `afterAction` and no log event. */
  async testRule(rule: Rule, sampleValue: string): Promise<RuleTestResult> {
    const extraction = extractFields(rule, sampleValue);
    if (extraction.kind === 'mismatch' && rule.onMismatch === 'nextRule') {
      return { status: 'skipped' };
    }
    if (extraction.kind !== 'extracted') {
      return { status: 'rejected', errorText: extraction.errorText };
    }
    const { fields } = extraction;
    if (this.bridge.document === null) return { status: 'noPage', fields };
    const { status, errorText, fieldLabel } = await this.scanning.testFields(rule, fields);
    if (errorText === undefined)
      return { status: 'filled', fields, fieldLabel: fieldLabel || null };
    const selectors = fields.map(({ selector }) => selector);
    const statuses = status === 'noTarget' ? await this.checkSelectors(selectors) : null;
    const missingSelectors = selectors.filter((_, index) => statuses?.[index] === 'missing');
    return {
      status: 'failed',
      fields,
      errorText,
      missingSelectors,
    };
  }

  private startPickingInDocument(): void {
    this.store.setState({ picking: INITIAL_PICKING_STATE });
    this.bridge.sendCommand({ type: 'startPicking' });
  }

  /** Ignores messages that a page sends while nobody is picking. */
  private updatePicking(patch: Partial<PickingState>): void {
    const { picking } = this.store.getState();
    if (picking) this.store.setState({ picking: { ...picking, ...patch } });
  }

  private finishPicking(field: PickedField | null): void {
    if (!this.resolvePick) return;
    this.resolvePick(field);
    this.resolvePick = null;
    this.bridge.sendCommand({ type: 'stopPicking' });
    this.store.setState({ picking: null });
  }
}
