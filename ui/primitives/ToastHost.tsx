import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useStores, type ToastMessage } from '../state/stores';
import { CARD_RADIUS, FLOATING_SHADOW, PAGE_MARGIN, SHEET_WIDTH, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useEntranceProgress } from './motion';
import { usePageInsets } from './page';
import { useAnnouncement } from './useAnnouncement';

const NOTICE_DURATION_MS = 3500;
const ERROR_DURATION_MS = 7000;

function Toast({ title, message, isError }: ToastMessage) {
  const colors = useColors();
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (progress.get() - 1) * 24 }],
  }));
  useAnnouncement(title, message);
  return (
    <Animated.View
      accessible
      role="alert"
      style={[
        styles.toast,
        { backgroundColor: colors.raised, borderColor: colors.raisedBorder },
        entranceStyle,
      ]}
    >
      <Icon
        icon={isError ? CircleAlert : Info}
        color={isError ? 'danger' : 'mutedText'}
        size={20}
      />
      <View style={styles.texts}>
        <AppText variant="caption">{title}</AppText>
        {message !== undefined && (
          <AppText variant="detail" color="mutedText">
            {message}
          </AppText>
        )}
      </View>
    </Animated.View>
  );
}

/** Shows toasts at the top, where neither the keyboard nor a sheet's buttons are. */
export function ToastHost() {
  const { viewStore } = useStores();
  const toast = useStore(viewStore, (state) => state.toast);
  const { top } = usePageInsets();

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.isError ? ERROR_DURATION_MS : NOTICE_DURATION_MS;
    const timeout = setTimeout(() => viewStore.setState({ toast: null }), durationMs);
    return () => clearTimeout(timeout);
  }, [toast, viewStore]);

  return (
    toast && (
      <View style={[styles.host, { top }]}>
        <Toast key={toast.title} {...toast} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    flexShrink: 1,
    gap: 10,
    maxWidth: SHEET_WIDTH,
    paddingHorizontal: 18,
    paddingVertical: 13,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
  texts: { flexShrink: 1 },
});
