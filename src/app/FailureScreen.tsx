import { StatusBar } from 'expo-status-bar';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { IconSource } from '../ui/Icon';

interface FailureScreenProps {
  icon: IconSource;
  title: string;
  message: string;
  error: unknown;
  isRetrying?: boolean;
  onRetry(): void;
}

/** Replaces the whole app, so it offers nothing that leads out of a kiosk. */
export function FailureScreen({
  error,
  isRetrying,
  onRetry,
  ...content
}: FailureScreenProps): ReactElement {
  const detail = error instanceof Error ? error.message : String(error);
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="auto" />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...content} tone="danger" detail={detail}>
          <Button label="Try again" icon={RotateCw} isBusy={isRetrying} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
