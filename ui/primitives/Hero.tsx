import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_COLORS, useColors, useLayout, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function IconDisc({ icon, tone }: { icon: LucideIcon; tone: Tone }) {
  const colors = useColors();
  const size = useLayout().isShort ? 64 : 88;
  const { foreground, tint } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[tint] },
      ]}
    >
      <Icon icon={icon} color={tone === 'neutral' ? 'mutedText' : foreground} size={size * 0.46} />
    </View>
  );
}

interface HeroProps {
  artwork?: ReactNode;
  title: string;
  subtitle?: string;
  message?: string;
  children?: ReactNode;
}

/** The centred picture and heading that open a sheet or a screen. */
export function Hero({ artwork, title, subtitle, message, children }: HeroProps) {
  return (
    <View style={styles.hero}>
      {Boolean(artwork) && <View style={styles.artwork}>{artwork}</View>}
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="detail" color="mutedText" isCentered>
          {subtitle}
        </AppText>
      )}
      {message !== undefined && (
        <View style={styles.message}>
          <AppText color="mutedText" isCentered>
            {message}
          </AppText>
        </View>
      )}
      {Boolean(children) && <View style={styles.accessory}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
  hero: { alignSelf: 'stretch', alignItems: 'center', gap: 2, paddingHorizontal: 12 },
  artwork: { marginBottom: 12 },
  message: { width: '100%', maxWidth: 320, marginTop: 6 },
  accessory: { marginTop: 6 },
});
