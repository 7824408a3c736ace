import { useNavigation } from '@react-navigation/native';
import type { DeviceProfile } from '@sidehop/core';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, FingerprintCard, PulseRings } from '../../components';
import { formatAddress } from '../../format';
import { AppText, Button, RowGroup, SectionHeader, TabScreen } from '../../primitives';
import { useEngineState, usePermission, useToast } from '../../state';
import { text } from '../../text';
import { useLayout } from '../../theme';
import { DownloadDirectoryRow } from './DownloadDirectoryRow';
import { ReceiveModeRow } from './ReceiveModeRow';
import { ProblemBanner, selectProblem } from './ProblemBanner';

function DeviceHero({ profile }: { profile: DeviceProfile }) {
  const { isWide, isShort } = useLayout();
  const receiver = useEngineState((state) => state.receiver);
  const localIp = useEngineState((state) => state.localIps[0]);
  const isOn = receiver.status === 'on';
  const narrowSize = isShort ? 140 : 236;
  return (
    <View style={styles.hero}>
      <PulseRings platform={profile.platform} size={isWide ? 360 : narrowSize} isActive={isOn} />
      <AppText variant="heading" isCentered style={styles.name}>
        {profile.name}
      </AppText>
      <AppText color="mutedText" isCentered selectable>
        {isOn ? formatAddress(receiver) : (localIp ?? text.receive.notConnected)}
      </AppText>
    </View>
  );
}

/** The banner is out of sight while another tab is open. */
function useNetworkLostToast(isNetworkLost: boolean) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  useEffect(() => {
    if (isNetworkLost && !navigation.isFocused()) showToast(text.receive.networkLostToast);
  }, [isNetworkLost, navigation, showToast]);
}

export function ReceiveScreen() {
  const { isWide } = useLayout();
  const localNetwork = usePermission('localNetwork');
  const profile = useEngineState((state) => state.profile);
  const [hasListenFailed, setHasListenFailed] = useState(false);
  const problem = useEngineState((state) => selectProblem(state, hasListenFailed));
  useNetworkLostToast(problem === 'networkLost');

  if (!profile) return null;
  if (localNetwork.isDenied) {
    return (
      <TabScreen title={text.common.tabs.Receive}>
        <EmptyState icon={ShieldOff} {...text.common.localNetworkDenied}>
          <Button label={text.common.openSettings} onPress={localNetwork.openSettings} />
        </EmptyState>
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={text.common.tabs.Receive}
      banner={problem && <ProblemBanner problem={problem} />}
      hero={<DeviceHero profile={profile} />}
    >
      <RowGroup style={isWide && styles.wideControls}>
        <ReceiveModeRow onListenFailedChange={setHasListenFailed} />
        <DownloadDirectoryRow />
      </RowGroup>
      {!problem && (
        <>
          <SectionHeader title={text.settings.fingerprint.title} />
          <FingerprintCard fingerprint={profile.fingerprint} isSmall={!isWide} />
        </>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2, marginBottom: 18 },
  name: { marginTop: 12 },
  wideControls: { marginTop: 24 },
});
