import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ConfirmationOptions, Dialogs } from '../../src/core/common/systemServices';

export interface OpenDialog {
  title: string;
  message: string;
  buttons: { label: string; isDestructive?: boolean; onPress(): void }[];
}

/** Queues dialogs until a test or the preview's DialogHost presses one of their buttons. */
export class FakeDialogs implements Dialogs {
  readonly store: StoreApi<{ openDialogs: OpenDialog[] }> = createStore(() => ({
    openDialogs: [] as OpenDialog[],
  }));

  get currentDialog(): OpenDialog | null {
    return this.store.getState().openDialogs[0] ?? null;
  }

  askConfirmation({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
  }: ConfirmationOptions): Promise<boolean> {
    return new Promise((resolve) => {
      const buttons = [
        { label: cancelLabel, onPress: () => resolve(false) },
        { label: confirmLabel, isDestructive, onPress: () => resolve(true) },
      ];
      this.enqueueDialog({ title, message, buttons });
    });
  }

  showMessage({ title, message }: { title: string; message: string }): Promise<void> {
    return new Promise((resolve) =>
      this.enqueueDialog({ title, message, buttons: [{ label: 'OK', onPress: resolve }] }),
    );
  }

  pressButton(label: string): void {
    const button = this.currentDialog?.buttons.find((candidate) => candidate.label === label);
    if (!button) {
      throw new Error(`No button "${label}" in dialog ${JSON.stringify(this.currentDialog)}`);
    }
    this.store.setState(({ openDialogs }) => ({ openDialogs: openDialogs.slice(1) }));
    button.onPress();
  }

  private enqueueDialog(dialog: OpenDialog): void {
    this.store.setState(({ openDialogs }) => ({ openDialogs: [...openDialogs, dialog] }));
  }
}
