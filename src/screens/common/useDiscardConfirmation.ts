import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import type { Dialogs } from '../../core/common/systemServices';
import { useServices } from './AppContext';

/** Resolves to `true` if the user agrees to lose unsaved edits. */
export function askToDiscardEdits(dialogs: Dialogs): Promise<boolean> {
  return dialogs.askConfirmation({
    title: 'Discard changes?',
    message: 'Your changes haven’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/**
 * Asks before Back, a swipe or another selection in the list removes a screen with unsaved edits.
 * `closeScreen` leaves without asking, for use after a save or a deletion.
 */
export function useDiscardConfirmation(hasUnsavedEdits: boolean): { closeScreen(): void } {
  const navigation = useNavigation();
  const { key } = useRoute();
  const { dialogs } = useServices();
  const isClosingRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (isClosingRef.current || (await askToDiscardEdits(dialogs)))
      navigation.dispatch(data.action);
  });

  function closeScreen(): void {
    isClosingRef.current = true;
    // The user can leave during a save, and `goBack` would then close another screen.
    if (navigation.getState()?.routes.some((route) => route.key === key)) navigation.goBack();
  }
  return { closeScreen };
}
