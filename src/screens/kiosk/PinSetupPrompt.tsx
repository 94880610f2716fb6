import { useState, type ReactElement } from 'react';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../core/kiosk/pinHash';
import { useRuntime } from '../common/AppContext';
import { describePinFailure } from './describePinFailure';
import { PinPrompt } from './PinPrompt';

type SetupStep =
  | { name: 'verify' }
  | { name: 'choose'; currentPin?: string }
  | { name: 'confirm'; currentPin?: string; newPin: string };

const STEP_TEXTS = {
  verify: { title: 'Enter the current PIN', hint: 'Then choose a new one.' },
  choose: {
    title: 'Choose a kiosk PIN',
    hint: `Use ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits.`,
  },
  confirm: { title: 'Enter the PIN again', hint: 'It can’t be recovered later.' },
};

/** Asks for the current PIN if there is one, then for the new PIN twice, and saves it. */
export function PinSetupPrompt({ onClose }: { onClose(isSaved: boolean): void }): ReactElement {
  const { kiosk } = useRuntime();
  const [step, setStep] = useState<SetupStep>(
    kiosk.store.getState().hasPin ? { name: 'verify' } : { name: 'choose' },
  );

  async function handleSubmit(pin: string): Promise<string | null> {
    if (step.name === 'verify') {
      const verification = await kiosk.pin.verifyPin(pin);
      if (verification.status === 'correct') setStep({ name: 'choose', currentPin: pin });
      return describePinFailure(verification);
    }
    const { currentPin } = step;
    if (step.name === 'choose') {
      setStep({ name: 'confirm', currentPin, newPin: pin });
      return null;
    }
    if (pin !== step.newPin) {
      setStep({ name: 'choose', currentPin });
      return 'The PINs didn’t match. Start again.';
    }
    try {
      await kiosk.pin.setPin(pin, currentPin);
    } catch {
      return 'Couldn’t save the PIN. Try again.';
    }
    onClose(true);
    return null;
  }

  return (
    <PinPrompt {...STEP_TEXTS[step.name]} onSubmit={handleSubmit} onCancel={() => onClose(false)} />
  );
}
