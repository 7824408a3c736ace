import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hero, IconDisc, useAnnouncement } from '../primitives';
import type { Tone } from '../theme';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'neutral', title, message, children }: EmptyStateProps) {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <Hero artwork={<IconDisc icon={icon} tone={tone} />} title={title} message={message} />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 24, paddingVertical: 16 },
  actions: { alignItems: 'center', gap: 2 },
});
