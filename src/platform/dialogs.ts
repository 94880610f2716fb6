import { Alert } from 'react-native';
import type { Dialogs } from '../core/common/systemServices';

// On Android, Back or a tap outside dismisses a cancelable alert without pressing a button.
export const dialogs: Dialogs = {
  askConfirmation: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) =>
    new Promise((resolve) =>
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      ),
    ),

  showMessage: ({ title, message }) =>
    new Promise((resolve) =>
      Alert.alert(title, message, [{ text: 'OK', onPress: () => resolve() }], {
        cancelable: true,
        onDismiss: () => resolve(),
      }),
    ),
};
