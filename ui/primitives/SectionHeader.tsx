import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  value?: string;
  /** A `TextButton` or a `Badge`. */
  action?: ReactNode;
  isLarge?: boolean;
}

export function SectionHeader({ title, value, action, isLarge }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant={isLarge ? 'section' : 'caption'}
        color={isLarge ? 'text' : 'mutedText'}
        style={[styles.text, styles.title, isLarge && styles.largeTitle]}
      >
        {title}
      </AppText>
      {value !== undefined && (
        <AppText variant="caption" color="mutedText" isTabular style={styles.text}>
          {value}
        </AppText>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginTop: 8 },
  text: { paddingHorizontal: 16, paddingVertical: 7 },
  title: { flex: 1, paddingRight: 0 },
  largeTitle: { paddingLeft: 4, paddingVertical: 9 },
});
