import { StyleSheet } from 'react-native';

import { AppText, Card } from '../primitives';
import { text } from '../text';
import { MONOSPACE_FONT_FAMILY } from '../theme';

/** The largest size at which a row of four groups fits a window 320 points wide. */
const MAX_FONT_SIZE = 20;

interface FingerprintCardProps {
  fingerprint: string;
  isSmall?: boolean;
}

/** Always four rows of four groups, so that two screens can be compared row by row. */
export function FingerprintCard({ fingerprint, isSmall }: FingerprintCardProps) {
  const groups = fingerprint.toUpperCase().match(/.{4}/g) ?? [];
  const rows = [0, 4, 8, 12].map((index) => groups.slice(index, index + 4).join('  '));
  const textStyle = isSmall ? styles.smallText : styles.text;
  return (
    <Card
      accessible
      role="group"
      aria-label={text.common.fingerprintLabel(groups.join(' '))}
      style={isSmall ? styles.smallCard : styles.card}
    >
      <AppText
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SIZE / textStyle.fontSize}
        style={[styles.monospace, textStyle]}
      >
        {rows.join('\n')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  smallCard: { paddingVertical: 10 },
  monospace: { fontFamily: MONOSPACE_FONT_FAMILY, letterSpacing: 0.3 },
  text: { fontSize: 17, lineHeight: 30 },
  smallText: { fontSize: 14, lineHeight: 20 },
});
