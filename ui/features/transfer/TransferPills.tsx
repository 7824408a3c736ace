import { isEndedStatus } from '@sidehop/core';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';

import { DeviceArtwork } from '../../components';
import { joinDetails } from '../../format';
import { AppText, Icon, Touchable, useAnnouncement } from '../../primitives';
import {
  usePeerName,
  useSetVisibleTransferId,
  useTransfers,
  useVisibleTransferId,
  type Transfer,
} from '../../state';
import { text } from '../../text';
import { CARD_RADIUS, CONTROL_HEIGHT, RAISED_SHADOW, useColors } from '../../theme';
import { getPercentage } from './progress/measures';
import { describeOutcome } from './summary/describeOutcome';

function describeTransfer(transfer: Transfer, name: string): string {
  if (isEndedStatus(transfer.status)) return describeOutcome(transfer, name).title;
  if (transfer.status === 'transferring')
    return text.transfer.progressTitle[transfer.direction](name);
  return transfer.status === 'pending' ? text.transfer.waitingTitle(name) : text.transfer.pinTitle;
}

function TransferPill({ transfer }: { transfer: Transfer }) {
  const colors = useColors();
  const setVisibleTransferId = useSetVisibleTransferId();
  const description = describeTransfer(transfer, usePeerName(transfer));
  const progress =
    transfer.status === 'transferring' && text.transfer.percentage(getPercentage(transfer));
  useAnnouncement(description);
  return (
    <Touchable
      label={text.transfer.show(joinDetails(description, progress))}
      onPress={() => setVisibleTransferId(transfer.id)}
      style={[styles.pill, { backgroundColor: colors.raised, borderColor: colors.raisedBorder }]}
    >
      <DeviceArtwork platform={transfer.peer.platform} size={30} />
      <AppText
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.description}
      >
        {description}
      </AppText>
      {progress && (
        <AppText variant="caption" color="accent" isTabular maxFontSizeMultiplier={1.3}>
          {progress}
        </AppText>
      )}
      <Icon icon={ChevronUp} color="mutedText" size={18} />
    </Touchable>
  );
}

/** A way back to each transfer that is not on screen, since one can run in each direction. */
export function TransferPills() {
  const visibleTransferId = useVisibleTransferId();
  const transfers = useTransfers().filter(({ id }) => id !== visibleTransferId);
  if (transfers.length === 0) return null;
  return (
    <View>
      {transfers.map((transfer) => (
        <TransferPill key={transfer.id} transfer={transfer} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    height: CONTROL_HEIGHT,
    marginBottom: 8,
    paddingHorizontal: 16,
    borderRadius: CARD_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: RAISED_SHADOW,
  },
  description: { flex: 1 },
});
