import { Children, createContext, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_RADIUS, useColors } from '../theme';

/** True for a row that has another above it in its card. */
export const RowSeparatorContext = createContext(false);

export function Card({ style, ...viewProps }: ViewProps) {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

/** A card whose children are one `Row` each. */
export function RowGroup({ children, ...viewProps }: ViewProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...viewProps}>
      {rows.map((row, index) => (
        <RowSeparatorContext key={row.key} value={index > 0}>
          {row}
        </RowSeparatorContext>
      ))}
    </Card>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children?: ReactNode;
}

/** One row's part of a card in a virtualized list, where rows have no common parent. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return (
    <Card style={[!isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
      <RowSeparatorContext value={!isFirst}>{children}</RowSeparatorContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
