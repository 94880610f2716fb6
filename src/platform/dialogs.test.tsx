import { Alert } from 'react-native';
import { dialogs } from './dialogs';

const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);

function askDeleteConfirmation() {
  const answer = dialogs.askConfirmation({ title: 'Delete?', message: '', confirmLabel: 'Delete' });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, buttons, options };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (label, expectedAnswer) => {
  const { answer, buttons } = askDeleteConfirmation();

  buttons.find(({ text }) => text === label).onPress();

  expect(await answer).toBe(expectedAnswer);
});

test('a dismissal without a button resolves to false', async () => {
  const { answer, options } = askDeleteConfirmation();

  options.onDismiss();

  expect(await answer).toBe(false);
});
