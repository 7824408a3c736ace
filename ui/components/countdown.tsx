import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useReducer } from 'react';
import { StyleSheet } from 'react-native';

import { formatCountdown } from '../format';
import { AppText, Card, Icon } from '../primitives';

/** The whole seconds until `deadline`, in epoch milliseconds. Renders again as each one passes. */
export function useRemainingSeconds(deadline: number | null): number {
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);
  const remainingSeconds = Math.max(Math.ceil(((deadline ?? 0) - Date.now()) / 1000), 0);

  useEffect(() => {
    if (deadline === null || remainingSeconds === 0) return undefined;
    const nextTickAt = deadline - (remainingSeconds - 1) * 1000;
    const timeout = setTimeout(countTick, nextTickAt - Date.now());
    return () => clearTimeout(timeout);
  }, [deadline, remainingSeconds, tickCount]);

  return remainingSeconds;
}

interface CountdownPillProps {
  deadline: number;
  getLabel: (time: string) => string;
}

export function CountdownPill({ deadline, getLabel }: CountdownPillProps) {
  const remainingSeconds = useRemainingSeconds(deadline);
  return (
    <Card accessible role="timer" style={styles.pill}>
      <Icon icon={Timer} color="mutedText" size={16} />
      <AppText variant="caption" isTabular style={styles.label}>
        {getLabel(formatCountdown(remainingSeconds))}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  label: { flexShrink: 1 },
});
