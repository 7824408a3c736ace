import { StyleSheet } from 'react-native';

import { DeviceArtwork } from '../../components';
import { usePlatformServices } from '../../platform/context';
import { AppText, Hero, TabScreen } from '../../primitives';
import { useEngineState } from '../../state';
import { text } from '../../text';
import { useLayout } from '../../theme';
import { IdentitySection } from './IdentitySection';
import { PreferencesCard } from './PreferencesCard';
import { SavedDevicesSection } from './SavedDevicesSection';

export function SettingsScreen() {
  const { appVersion } = usePlatformServices();
  const { isWide } = useLayout();
  const profile = useEngineState((state) => state.profile);
  if (!profile) return null;

  const identitySection = <IdentitySection fingerprint={profile.fingerprint} />;
  const identityColumn = (
    <>
      <Hero
        artwork={<DeviceArtwork platform={profile.platform} size={120} />}
        title={profile.name}
      />
      {identitySection}
    </>
  );

  return (
    <TabScreen title={text.common.tabs.Settings} hero={isWide && identityColumn}>
      <PreferencesCard profile={profile} />
      <SavedDevicesSection />
      {!isWide && identitySection}
      <AppText variant="detail" color="mutedText" isCentered style={styles.version}>
        {text.settings.version(appVersion)}
      </AppText>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ version: { marginTop: 16 } });
