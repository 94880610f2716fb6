import Database from 'lucide-react-native/icons/database';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Network from 'lucide-react-native/icons/network';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { DetailScreen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useServices } from '../common/AppContext';

export function AboutScreen(): ReactElement {
  const { appVersion } = useServices();
  return (
    <DetailScreen title="About and privacy">
      <View style={styles.identity}>
        <IconTile icon={ScanBarcode} size="large" />
        <Text role="heading" variant="title" style={styles.name}>
          Scan Browser
        </Text>
        <Text selectable variant="caption" color="textMuted">
          Version {appVersion}
        </Text>
      </View>
      <Section title="Privacy" footer="The pages that you open have their own privacy policies.">
        <ListRow
          icon={ShieldCheck}
          iconTone="success"
          title="No data is collected"
          subtitle="There is no account, analytics or advertising. Nothing is sent to the app’s maker."
        />
        <ListRow
          icon={Network}
          title="Scans go only to your page"
          subtitle="The app connects to your readers and to the pages that you open."
        />
        <ListRow
          icon={Database}
          title="Stored on this device"
          subtitle="Settings, devices, rules and the scan log. You can clear the log or switch it off."
        />
        <ListRow
          icon={EyeOff}
          title="Passwords stay hidden"
          subtitle="A scan into a password field is hidden in the log. For a badge reader, switch on Hide values."
        />
        <ListRow
          icon={KeyRound}
          title="Your PIN is never exported"
          subtitle="Only a hash of it is kept, in the system’s secure storage."
        />
      </Section>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  name: { marginTop: SPACING.sm },
});
