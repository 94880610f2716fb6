import CirclePlay from 'lucide-react-native/icons/circle-play';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Upload from 'lucide-react-native/icons/upload';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Profile } from '../../core/configuration/schemas/profileSchema';
import { ListScreen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/Switch';
import { useRuntime, useServices } from '../common/AppContext';
import { useRunAction } from '../common/useRunAction';
import { PageRow } from './PageRow';
import { ScanLogSection } from './ScanLogSection';
import {
  describeAllowedHosts,
  describeDuplicateFilter,
  describeMeasurement,
  describeStartPage,
} from './settingDescriptions';

export function SettingsScreen(): ReactElement {
  const { configuration } = useRuntime();
  const { appVersion } = useServices();
  const runAction = useRunAction();
  const profile = useStore(configuration.store, (state) => state.profile);
  const measurement = useStore(configuration.store, (state) => state.measurement);

  function saveProfile(patch: Partial<Profile>): void {
    void runAction(() => configuration.updateProfile(patch));
  }

  return (
    <ListScreen title="Settings">
      <Section title="Profile">
        <PageRow
          page="StartPage"
          icon={House}
          title="Start page"
          subtitle={describeStartPage(profile)}
        />
        <PageRow
          page="AllowedHosts"
          icon={ShieldCheck}
          title="Allowed hosts"
          subtitle={describeAllowedHosts(profile)}
        />
        <PageRow
          page="Kiosk"
          icon={Lock}
          title="Kiosk mode"
          subtitle="Full screen, locked with a PIN"
          value={profile.kioskEnabled ? 'On' : 'Off'}
        />
      </Section>
      <Section title="Scanning">
        <PageRow
          page="DuplicateFilter"
          icon={Copy}
          title="Duplicate filter"
          subtitle={describeDuplicateFilter(profile)}
        />
        <PageRow
          page="Measurement"
          icon={Ruler}
          title="Measurement"
          subtitle={describeMeasurement(measurement)}
        />
        <SwitchRow
          icon={Volume2}
          title="Play sound on scan"
          value={profile.soundOn}
          onChange={(soundOn) => saveProfile({ soundOn })}
        />
      </Section>
      <ScanLogSection />
      <Section title="Web pages" footer="Changing this reloads the open page.">
        <SwitchRow
          icon={CirclePlay}
          title="Autoplay media"
          subtitle="Audio and video"
          value={profile.autoplayMedia}
          onChange={(autoplayMedia) => saveProfile({ autoplayMedia })}
        />
      </Section>
      <Section title="Configuration">
        <PageRow
          page="Export"
          icon={Upload}
          iconTone="neutral"
          title="Export"
          subtitle="Settings, devices and rules"
        />
        <PageRow
          page="Import"
          icon={Download}
          iconTone="neutral"
          title="Import"
          subtitle="Replace them from a file"
        />
      </Section>
      <Section>
        <PageRow
          page="About"
          icon={Info}
          iconTone="neutral"
          title="About and privacy"
          subtitle={`Version ${appVersion}`}
        />
      </Section>
    </ListScreen>
  );
}
