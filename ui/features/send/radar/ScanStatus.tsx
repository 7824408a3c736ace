import type { Peer } from '@sidehop/core';
import { StyleSheet, View } from 'react-native';

import { useRemainingSeconds } from '../../../components';
import { formatDuration, joinDetails } from '../../../format';
import { AppText, TextButton, useAnnouncement } from '../../../primitives';
import { useEngineState } from '../../../state';
import { text } from '../../../text';
import { MIN_TOUCH_SIZE, useLayout } from '../../../theme';
import { Radar } from './Radar';

const RADAR_SIZES = { short: 150, regular: 230, wide: 360 };

interface ScanStatusProps {
  onRescan: () => void;
  onSelect: (peer: Peer) => void;
}

export function ScanStatus({ onRescan, onSelect }: ScanStatusProps) {
  const { isWide, isShort } = useLayout();
  const scan = useEngineState((state) => state.scan);
  const deviceCount = useEngineState((state) => state.discoveredDevices.length);
  const isScanning = scan.status === 'scanning';
  const remainingSeconds = useRemainingSeconds(isScanning ? scan.endsAt : null);
  // The ring takes a second to reach each value, so it is given the next second's.
  const progress = isScanning
    ? 1 - ((remainingSeconds - 1) * 1000) / (scan.endsAt - scan.startedAt)
    : null;
  const narrowSize = isShort ? RADAR_SIZES.short : RADAR_SIZES.regular;
  useAnnouncement(deviceCount > 0 ? text.send.foundCount(deviceCount) : null);

  return (
    <>
      <Radar
        size={isWide ? RADAR_SIZES.wide : narrowSize}
        progress={progress}
        onSelect={onSelect}
      />
      <View style={styles.status}>
        <AppText variant="detail" color="mutedText" isCentered isTabular>
          {scan.status === 'finished'
            ? text.send.foundCount(deviceCount)
            : joinDetails(
                text.send.scanning,
                isScanning && text.send.timeLeft(formatDuration(remainingSeconds)),
              )}
        </AppText>
        {scan.status === 'finished' && <TextButton label={text.send.rescan} onPress={onRescan} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
});
