import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { normalizeHost, SUBDOMAIN_WILDCARD } from '../../core/browser/normalizeHost';
import { decideNavigation } from '../../core/kiosk/navigationPolicy';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { DetailScreen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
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
          icon={House}
          iconTone={startHost === null ? 'neutral' : 'accent'}
        />
        {otherHosts.map((host) => (
          <ListRow
            key={host}
            title={host}
            subtitle={host.startsWith(SUBDOMAIN_WILDCARD) ? 'Includes subdomains' : undefined}
            icon={Globe}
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
          <ListRow
            title="Nothing blocked"
            subtitle="Since the app last started"
            icon={ShieldBan}
            iconTone="neutral"
          />
        )}
        {blockedHosts.map((host) => (
          <ListRow
            key={host}
            title={host}
            icon={ShieldBan}
            iconTone="danger"
            trailing={
              <Button
                label="Allow"
                accessibilityLabel={`Allow ${host}`}
                variant="tonal"
                isCompact
                onPress={() => addHost(host)}
              />
            }
          />
        ))}
      </Section>
    </DetailScreen>
  );
}
