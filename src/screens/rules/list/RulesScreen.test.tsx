import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/support/screens/renderApp';

const BIN_RULE = { id: 'bin', name: 'Bin', urlPattern: '*/putaway*', selector: '#bin' };
const SKU_RULE = { id: 'sku', name: 'SKU', urlPattern: '*/receiving*', selector: '#sku' };
const CATCH_ALL_RULE = { id: 'all', name: 'Search', urlPattern: '*', selector: '#search' };

async function renderRules(rules, options = {}) {
  const app = await renderApp({ tab: 'Rules', configuration: { rules }, ...options });
  return { ...app, listRules: () => app.runtime.configuration.store.getState().rules };
}

async function runRowAction(app, ruleName, actionName) {
  const row = screen.getByRole('button', { name: new RegExp(`^${ruleName}, `) });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await app.advanceByMs(0);
}

test('explains where scans go without rules', async () => {
  await renderRules([]);

  expect(screen.getByText('No rules yet; scans go to the focused field.')).toBeOnTheScreen();
});

test('repeats a heading when another pattern comes between its rules', async () => {
  await renderRules([SKU_RULE, BIN_RULE, { ...SKU_RULE, id: 'lot', name: 'Lot' }]);

  expect(screen.getAllByText('*/receiving*')).toHaveLength(2);
});

test('switches a rule off', async () => {
  const app = await renderRules([SKU_RULE]);

  await app.user.press(screen.getByRole('switch', { name: 'SKU' }));

  expect(await screen.findByRole('switch', { name: 'SKU', checked: false })).toBeOnTheScreen();
  expect(app.listRules()[0].enabled).toBe(false);
});

test.each([
  ['Bin', 'moveDown'],
  ['SKU', 'moveUp'],
])('reorders %s with the accessibility action %s', async (ruleName, actionName) => {
  const app = await renderRules([BIN_RULE, SKU_RULE]);

  await runRowAction(app, ruleName, actionName);

  expect(app.listRules().map(({ id }) => id)).toEqual(['sku', 'bin']);
});

test('deletes a rule with an accessibility action after a confirmation', async () => {
  const app = await renderRules([BIN_RULE, SKU_RULE]);

  await runRowAction(app, 'Bin', 'delete');
  await app.answerDialog('Delete');

  expect(app.listRules().map(({ id }) => id)).toEqual(['sku']);
});

test('moves a hidden rule above the rule that hides it', async () => {
  const app = await renderRules([BIN_RULE, CATCH_ALL_RULE, SKU_RULE]);

  await app.pressControl('Move SKU above Search');

  expect(app.listRules().map(({ id }) => id)).toEqual(['bin', 'sku', 'all']);
  expect(screen.queryByText(/^Gets no scans/)).toBeNull();
});

test('keeps a rule with a forgotten device from being switched on', async () => {
  await renderRules([{ ...SKU_RULE, sourceDeviceId: 'forgotten', enabled: false }]);

  expect(screen.getByText('Switched off because its device was forgotten.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'SKU' })).toBeDisabled();
});

test('reports a change that storage refused', async () => {
  const app = await renderRules([SKU_RULE]);
  await act(() => app.runtime.close());

  await app.user.press(screen.getByRole('switch', { name: 'SKU' }));

  expect(await app.answerDialog('OK')).toMatchObject({ title: 'Couldn’t save' });
  expect(screen.getByRole('switch', { name: 'SKU' })).toBeChecked();
});

test('keeps the edits of a rule that is switched off beside its editor', async () => {
  const app = await renderRules([SKU_RULE], { size: 'tablet' });
  await app.user.press(screen.getByRole('button', { name: /^SKU, / }));
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Item');

  await app.user.press(screen.getByRole('switch', { name: 'SKU' }));
  await app.pressControl('Save');

  expect(app.listRules()).toMatchObject([{ name: 'Item', enabled: false }]);
});

test('mounts more of a long list when it is scrolled to its end', async () => {
  const rules = Array.from({ length: 40 }, (_, index) => ({
    name: `Door ${index + 1}`,
    urlPattern: '*',
    selector: '#door',
    enabled: false,
  }));
  await renderRules(rules);
  expect(screen.queryByRole('switch', { name: 'Door 40' })).toBeNull();

  await fireEvent.scroll(screen.getByTestId('rule-list'), {
    nativeEvent: {
      contentOffset: { y: 1500 },
      contentSize: { height: 2200 },
      layoutMeasurement: { height: 700 },
    },
  });

  expect(screen.getByRole('switch', { name: 'Door 40' })).toBeOnTheScreen();
});
