import { act, fireEvent, screen } from '@testing-library/react-native';
import { connectScriptedPage } from '../../../../test/support/core/connectScriptedPage';
import { renderApp } from '../../../../test/support/screens/renderApp';

const PAGE_URL = 'https://wms.example.test/receiving?dock=3';
const SKU_RULE = { id: 'sku', name: 'SKU', urlPattern: '*/receiving*', selector: '#sku' };
const PICKED_FIELD = { selector: '#qty', label: 'Quantity', quality: 'stable' };

/** Opens the editor of `rule`, or of a new rule, on a page that gives every selector one status. */
async function openEditor({
  rule,
  hasPage = true,
  selectorStatus = 'found',
  outcome = 'done',
} = {}) {
  const app = await renderApp({ tab: 'Rules', configuration: { rules: rule ? [rule] : [] } });
  const createReply = ({ type, selectors, deliveryId, expectedContext: context }) => {
    if (type === 'checkSelectors') {
      return { type: 'selectorsChecked', statuses: selectors.map(() => selectorStatus) };
    }
    if (type === 'deliver') {
      return {
        type: 'deliveryResult',
        deliveryId,
        outcome,
        fieldLabel: 'SKU',
        context,
        isBusy: false,
      };
    }
  };
  const page = hasPage ? connectScriptedPage(app.runtime, PAGE_URL, createReply) : null;
  await app.advanceByMs(0);

  await app.pressControl(rule ? /^SKU, / : 'New rule');
  return {
    ...app,
    page,
    fillField: (label, text) => fireEvent.changeText(screen.getByLabelText(label), text),
    listRules: () => app.runtime.configuration.store.getState().rules,
  };
}

describe('Pick on page', () => {
  test('creates a rule for the open page without typing', async () => {
    const editor = await openEditor();

    await editor.pressControl('Pick on page: Send to field');
    await act(() => editor.page.send({ type: 'fieldPicked', field: PICKED_FIELD }));
    await editor.pressControl('Use this field');
    await editor.pressControl('Save');

    expect(editor.listRules()).toMatchObject([
      { name: 'Quantity', urlPattern: 'wms.example.test/receiving*', selector: '#qty' },
    ]);
  });

  test('keeps the name of an existing rule', async () => {
    const editor = await openEditor({ rule: SKU_RULE });

    await editor.pressControl('Pick on page: Send to field');
    await act(() => editor.page.send({ type: 'fieldPicked', field: PICKED_FIELD }));
    await editor.pressControl('Use this field');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('SKU');
  });

  test('changes nothing when cancelled', async () => {
    const editor = await openEditor({ rule: SKU_RULE });

    await editor.pressControl('Pick on page: Send to field');
    await act(() => editor.page.send({ type: 'fieldPicked', field: PICKED_FIELD }));
    await editor.pressControl('Cancel picking');

    expect(screen.getByLabelText('Send to field')).toHaveDisplayValue('#sku');
  });

  test('explains a tap on a cross-origin frame', async () => {
    const editor = await openEditor();

    await editor.pressControl('Pick on page: Send to field');
    await act(() => editor.page.send({ type: 'blockedFrameTapped' }));

    expect(screen.getByText('This form is in a blocked frame')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this field' })).toBeDisabled();
  });

  test('offers the Browser when no page is open', async () => {
    const editor = await openEditor({ hasPage: false });

    await editor.pressControl('Pick on page: Send to field');

    expect(await editor.answerDialog('Open Browser')).toMatchObject({ title: 'No page open' });
  });
});

describe('Save', () => {
  test('shows each validation error and stores nothing', async () => {
    const editor = await openEditor({ hasPage: false });
    await editor.fillField('Value pattern', '(a)\\1');

    await editor.pressControl('Save');

    expect(screen.getByText(/^Enter a URL pattern/)).toBeOnTheScreen();
    expect(screen.getByText(/^Pick a field or enter/)).toBeOnTheScreen();
    expect(screen.getByText(/^Backreferences/)).toBeOnTheScreen();
    expect(editor.listRules()).toEqual([]);
  });

  test('refuses a selector that only the page finds invalid', async () => {
    const editor = await openEditor({ selectorStatus: 'invalid' });
    await editor.fillField('Send to field', '#123');

    await editor.pressControl('Save');

    expect(screen.getByText('This isn’t a valid CSS selector.')).toBeOnTheScreen();
    expect(editor.listRules()).toEqual([]);
  });

  test('asks before storing a selector that the page does not have', async () => {
    const editor = await openEditor({ selectorStatus: 'missing' });
    await editor.fillField('Send to field', '#late');

    await editor.pressControl('Save');
    await editor.answerDialog('Save anyway');

    expect(editor.listRules()).toMatchObject([{ selector: '#late' }]);
  });

  test('drops an invalid next field that is no longer shown', async () => {
    const editor = await openEditor({ rule: { ...SKU_RULE, afterAction: 'tab' } });
    await editor.fillField('Next scan goes to', '#qty[');

    await editor.pressControl('Enter', 'radio');
    await editor.pressControl('Save');

    expect(editor.listRules()).toMatchObject([{ afterAction: 'enter', nextSelector: null }]);
  });

  test('stores the advanced options', async () => {
    const editor = await openEditor({ rule: SKU_RULE });

    await editor.pressControl('Advanced');
    await editor.pressControl(/^Send as/);
    await editor.pressControl('Keystrokes', 'radio');
    await editor.fillField(/^Wait before/, '600');
    await editor.pressControl('Save');

    expect(editor.listRules()).toMatchObject([{ inputMode: 'keystrokes', actionDelayMs: 600 }]);
  });

  test('stores a GS1 field that was chosen by name', async () => {
    const editor = await openEditor({ rule: SKU_RULE });

    await editor.pressControl('Advanced');
    await editor.pressControl('Add GS1 field');
    await editor.pressControl('Expiry date', 'radio');
    await editor.fillField('Expiry date field', '#expiry');
    await editor.pressControl('Save');

    expect(editor.listRules()[0].gs1Targets).toEqual([{ ai: '17', selector: '#expiry' }]);
  });

  test('enables a rule whose forgotten device is replaced', async () => {
    const editor = await openEditor({
      rule: { ...SKU_RULE, sourceDeviceId: 'gone', enabled: false },
    });

    await editor.pressControl(/^From device/);
    await editor.pressControl('Any device', 'radio');
    await editor.pressControl('Save');

    expect(editor.listRules()).toMatchObject([{ sourceDeviceId: null, enabled: true }]);
  });
});

describe('Test', () => {
  test.each([
    ['Filled “SKU”', {}],
    ['No target field', { outcome: 'noField' }],
    ['No page open', { hasPage: false }],
  ])('shows the extracted value with "%s"', async (title, options) => {
    const rule = { ...SKU_RULE, valueRegex: '^Q(\\d+)$', captureGroup: 1 };
    const editor = await openEditor({ rule, ...options });
    await editor.fillField('Sample value', 'Q24');

    await editor.pressControl('Test');

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByText('24')).toBeOnTheScreen();
  });

  test('marks the selector that the page does not have', async () => {
    const editor = await openEditor({
      rule: SKU_RULE,
      outcome: 'noField',
      selectorStatus: 'missing',
    });
    await editor.fillField('Sample value', 'ABC');

    await editor.pressControl('Test');

    expect(await screen.findByText('not found')).toBeOnTheScreen();
  });

  test('sends nothing to the page for a rejected sample', async () => {
    const editor = await openEditor({ rule: { ...SKU_RULE, valueRegex: '^\\d{8}$' } });
    await editor.fillField('Sample value', 'ABC');

    await editor.pressControl('Test');

    expect(screen.getByText('Value rejected by rule')).toBeOnTheScreen();
    expect(editor.page.commands.map(({ type }) => type)).not.toContain('deliver');
  });

  test('says that a sample goes to the next rule when other values are passed on', async () => {
    const editor = await openEditor({
      rule: { ...SKU_RULE, valueRegex: '^BIN-', onMismatch: 'nextRule' },
    });
    await editor.fillField('Sample value', 'ABC');

    await editor.pressControl('Test');

    expect(screen.getByText('Goes to the next rule')).toBeOnTheScreen();
  });
});

test('tells whether the URL pattern matches the open page', async () => {
  const editor = await openEditor();
  expect(screen.getByText('Matches the open page')).toBeOnTheScreen();

  await editor.fillField('On pages matching', '*/shipping*');

  expect(screen.getByText('Doesn’t match the open page')).toBeOnTheScreen();
});

test('keeps the edits if the user declines to discard them', async () => {
  const editor = await openEditor({ rule: SKU_RULE });
  await editor.fillField('Name', 'Item');

  await editor.pressControl('Back');
  await editor.answerDialog('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Item');
});

test('returns to the list after deleting a rule with unsaved edits', async () => {
  const editor = await openEditor({ rule: SKU_RULE });
  await editor.fillField('Name', 'Item');

  await editor.pressControl('Delete rule');
  await editor.answerDialog('Delete');

  expect(await screen.findByText(/^No rules yet/)).toBeOnTheScreen();
});
