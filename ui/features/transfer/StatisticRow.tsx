import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../primitives';
import { useLayout, type ColorName } from '../../theme';

const MIN_CELL_WIDTH = 72;

interface StatisticRowProps {
  statistics: { label: string; value: string; color?: ColorName }[];
  isCentered?: boolean;
}

/** Labelled numbers side by side. They wrap when large text leaves them too little room. */
export function StatisticRow({ statistics, isCentered }: StatisticRowProps) {
  const { isCompact } = useLayout();
  const flexBasis = MIN_CELL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={{ flexGrow: 1, flexBasis }}
        >
          <AppText
            variant={isCompact ? 'caption' : 'button'}
            color={color}
            isTabular
            isCentered={isCentered}
          >
            {value}
          </AppText>
          <AppText variant="detail" color="mutedText" isCentered={isCentered}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, rowGap: 10 },
});
