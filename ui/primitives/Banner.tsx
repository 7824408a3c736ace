import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { TONE_COLORS, useColors, type Tone } from '../theme';
import { AppText } from './AppText';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  tone: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon = TriangleAlert, title, message, action }: BannerProps) {
  const colors = useColors();
  const { foreground, tint } = TONE_COLORS[tone];
  useAnnouncement(title, message);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[tint] }]}>
      <View accessible style={styles.content}>
        <Icon icon={icon} color={foreground} size={20} />
        <View style={styles.texts}>
          {title !== undefined && (
            <AppText variant="caption" color={foreground}>
              {title}
            </AppText>
          )}
          <AppText variant="detail" color={foreground}>
            {message}
          </AppText>
        </View>
      </View>
      {action && (
        <View style={styles.action}>
          <TextButton color={foreground} {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 16, paddingVertical: 14, borderRadius: 20 },
  content: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1 },
  action: { alignSelf: 'flex-start', marginLeft: 16, marginBottom: -10 },
});
