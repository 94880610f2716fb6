import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { FakeDialogs } from '../../../dev/fakes/FakeDialogs';
import { setWindowSize } from '../../../test/support/screens/setWindowSize';
import { Button } from '../../ui/Button';
import { createListDetailNavigator } from '../../ui/createListDetailNavigator';
import { useListDetail } from '../../ui/ListDetailContext';
import { ListRow } from '../../ui/ListRow';
import { DetailScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { AppContext } from './AppContext';
import { useDiscardConfirmation } from './useDiscardConfirmation';

const Stack = createListDetailNavigator();

function ItemList() {
  const { openDetail } = useListDetail();
  return ['First', 'Second'].map((name) => (
    <ListRow key={name} title={name} onPress={() => openDetail('Editor', { name })} />
  ));
}

function Editor({ route }) {
  const [note, setNote] = useState('');
  const { closeScreen } = useDiscardConfirmation(note !== '');
  return (
    <DetailScreen
      title={`Edit ${route.params.name}`}
      actions={<Button label="Save" onPress={closeScreen} />}
    >
      <TextField label="Note" value={note} onChangeText={setNote} />
    </DetailScreen>
  );
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

async function openEditor({ size, note }) {
  const dialogs = new FakeDialogs();
  setWindowSize(size);
  await render(
    <AppContext value={{ services: { dialogs } }}>
      <NavigationContainer>
        <Stack.Navigator list={<ItemList />} placeholder={<Text>Nothing selected</Text>}>
          <Stack.Screen name="Editor" component={Editor} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppContext>,
  );
  await pressButton('First');
  if (note) await userEvent.paste(screen.getByLabelText('Note'), note);
  return dialogs;
}

test('Back leaves an unedited screen without a question', async () => {
  const dialogs = await openEditor({ size: 'phone' });

  await pressButton('Back');

  expect(dialogs.currentDialog).toBeNull();
  expect(screen.queryByText('Edit First')).toBeNull();
});

test('Keep editing keeps the typed text', async () => {
  const dialogs = await openEditor({ size: 'phone', note: 'draft' });

  await pressButton('Back');
  await act(async () => dialogs.pressButton('Keep editing'));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('draft');
});

test('closeScreen leaves an edited screen without a question', async () => {
  const dialogs = await openEditor({ size: 'tablet', note: 'draft' });

  await pressButton('Save');

  expect(dialogs.currentDialog).toBeNull();
  expect(screen.getByText('Nothing selected')).toBeOnTheScreen();
});

test('on a tablet, another selection opens only after Discard', async () => {
  const dialogs = await openEditor({ size: 'tablet', note: 'draft' });

  await pressButton('Second');
  expect(screen.getByText('Edit First')).toBeOnTheScreen();
  await act(async () => dialogs.pressButton('Discard'));

  expect(screen.getByText('Edit Second')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('on a tablet, selecting the open item again asks nothing', async () => {
  const dialogs = await openEditor({ size: 'tablet', note: 'draft' });

  await pressButton('First');

  expect(dialogs.currentDialog).toBeNull();
});

test('a rotation to the wide layout keeps the edits and replaces Back with the list', async () => {
  await openEditor({ size: 'phone', note: 'draft' });

  await act(() => setWindowSize('tablet'));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('draft');
  expect(screen.getByRole('button', { name: 'Second' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});
