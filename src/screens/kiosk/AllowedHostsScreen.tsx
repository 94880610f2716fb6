import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { normalizeHost, SUBDOMAIN_WILDCARD } from '../../core/browser/normalizeHost';
import { decideNavigation } from '../../core/browser/navigationPolicy';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { useRowStyles } from '../../ui/RowContent';
import { DetailScreen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useRuntime } from '../common/AppContext';
import { useRunAction } from '../common/useRunAction';
import { AddHostForm } from './AddHostForm';

export function AllowedHostsScreen(): ReactElement {
  const { configuration, kiosk } = useRuntime();
  const runAction = useRunAction();
  const { startUrl, allowedHosts } = useStore(configuration.store, (state) => state.profile);
  const recordedHosts = useStore(kiosk.store, (state) => state.blockedHosts);
  const startHost = normalizeHost(startUrl);
  const otherHosts = allowedHosts.filter((host) => host !== startHost);
  const policy = { isKioskLocked: true, startUrl, allowedHosts };
  const blockedHosts = recordedHosts.filter(
    (host) => decideNavigation({ url: `https://${host}/` }, policy) === 'block',
  );

  function saveHosts(hosts: string[]): Promise<boolean> {
    return runAction(() => configuration.updateProfile({ allowedHosts: hosts }));
  }
  const addHost = (host: string): Promise<boolean> => saveHosts([...allowedHosts, host]);
  const removeHost = (host: string): Promise<boolean> =>
    saveHosts(allowedHosts.filter((allowedHost) => allowedHost !== host));

  return (
    <DetailScreen title="Allowed hosts">
      <AddHostForm onAdd={addHost} />
      <Section title="Allowed in kiosk mode">
        <ListRow
          title={startHost ?? 'No start page yet'}
          subtitle="The start page’s host is always allowed"
        />
        {otherHosts.map((host) => (
          <ListRow
            key={host}
            title={host}
            subtitle={host.startsWith(SUBDOMAIN_WILDCARD) ? 'Includes subdomains' : undefined}
            trailing={
              <IconButton
                icon={Trash}
                iconSize={20}
                color="textMuted"
                label={`Remove ${host}`}
                onPress={() => removeHost(host)}
              />
            }
          />
        ))}
      </Section>
      <Section
        title="Recently blocked"
        footer="If signing in fails in kiosk mode, the sign-in host appears here. Allow only hosts that you recognize."
      >
        {blockedHosts.length === 0 && (
          <ListRow title="Nothing blocked" subtitle="Since the app last started" />
        )}
        {blockedHosts.map((host) => (
          <BlockedHostRow key={host} host={host} onAllow={() => addHost(host)} />
        ))}
      </Section>
    </DetailScreen>
  );
}

/** Never shortens `host`, because its end tells whose it is. */
function BlockedHostRow({ host, onAllow }: { host: string; onAllow(): void }): ReactElement {
  const rowStyles = useRowStyles();
  return (
    <View style={rowStyles.row}>
      <Text variant="bodyMedium" style={rowStyles.texts}>
        {host}
      </Text>
      <Button
        label="Allow"
        accessibilityLabel={`Allow ${host}`}
        variant="tonal"
        isCompact
        onPress={onAllow}
      />
    </View>
  );
}
