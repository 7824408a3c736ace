import { MAX_SCAN_SECONDS, MIN_SCAN_SECONDS } from '@sidehop/core';
import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { formatDuration } from '../../format';
import { usePlatformServices } from '../../platform/context';
import { AppText, Button, Card, Icon, Sheet, Touchable, useAnnouncement } from '../../primitives';
import { useEngine, useEngineState, useToast } from '../../state';
import { text } from '../../text';
import { CONTROL_HEIGHT, useColors } from '../../theme';

const STEP_SECONDS = 5;
const durationText = text.settings.scanDuration;

interface StepButtonProps {
  icon: LucideIcon;
  label: string;
  targetSeconds: number;
}

function StepButton({ icon, label, targetSeconds }: StepButtonProps) {
  const colors = useColors();
  const engine = useEngine();
  const { showError } = useToast();
  const { playHaptic } = usePlatformServices();
  const isAtLimit = useEngineState((state) => state.settings.scanSeconds === targetSeconds);

  function saveDuration() {
    playHaptic?.('toggle');
    engine.setScanSeconds(targetSeconds).catch(showError);
  }

  return (
    <Touchable
      label={label}
      disabled={isAtLimit}
      onPress={saveDuration}
      style={[styles.stepButton, { backgroundColor: colors.fill }, isAtLimit && styles.disabled]}
    >
      <Icon icon={icon} />
    </Touchable>
  );
}

/** Each step is saved at once. */
export function ScanDurationSheet({ onClose }: { onClose: () => void }) {
  const scanSeconds = useEngineState((state) => state.settings.scanSeconds);
  useAnnouncement(formatDuration(scanSeconds));
  return (
    <Sheet
      label={durationText.title}
      hasTitleBar
      onClose={onClose}
      onSubmit={onClose}
      footer={<Button label={text.common.done} onPress={onClose} />}
    >
      <Card style={styles.stepper}>
        <StepButton
          icon={Minus}
          label={durationText.decrease}
          targetSeconds={Math.max(scanSeconds - STEP_SECONDS, MIN_SCAN_SECONDS)}
        />
        <AppText variant="display" isTabular>
          {formatDuration(scanSeconds)}
        </AppText>
        <StepButton
          icon={Plus}
          label={durationText.increase}
          targetSeconds={Math.min(scanSeconds + STEP_SECONDS, MAX_SCAN_SECONDS)}
        />
      </Card>
      <AppText variant="detail" color="mutedText" style={styles.note}>
        {durationText.note(MIN_SCAN_SECONDS, MAX_SCAN_SECONDS)}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 20,
  },
  stepButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: CONTROL_HEIGHT / 2,
  },
  disabled: { opacity: 0.4 },
  note: { marginTop: 10, paddingHorizontal: 16 },
});
