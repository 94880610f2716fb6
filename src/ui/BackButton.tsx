import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { IconButton } from './IconButton';

export function BackButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <IconButton icon={ChevronLeft} iconSize={26} color="accent" label="Back" onPress={onPress} />
  );
}
