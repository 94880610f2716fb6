import { useState, type ReactNode } from 'react';
import { PinSetupPrompt } from './PinSetupPrompt';

interface PinSetup {
  /** Resolves to `true` once a new PIN is saved, or to `false` on cancel. */
  requestPinSetup(): Promise<boolean>;
  /** The caller renders this. */
  pinSetupPrompt: ReactNode;
}

export function usePinSetup(): PinSetup {
  const [request, setRequest] = useState<{ resolve(isSaved: boolean): void } | null>(null);

  function closePrompt(isSaved: boolean): void {
    setRequest(null);
    request?.resolve(isSaved);
  }

  return {
    requestPinSetup: () => new Promise((resolve) => setRequest({ resolve })),
    pinSetupPrompt: request && <PinSetupPrompt onClose={closePrompt} />,
  };
}
