import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components';
import { AppText, Button, FlowScreen, Icon } from '../../primitives';
import { useEngine, usePermission, useToast } from '../../state';
import { text } from '../../text';
import { useLayout } from '../../theme';

const BENEFITS = [
  { icon: MonitorSmartphone, ...text.welcome.anyDevice },
  { icon: Zap, ...text.welcome.speed },
  { icon: ShieldCheck, ...text.welcome.privacy },
];

export function WelcomeScreen() {
  const engine = useEngine();
  const { showError } = useToast();
  const { isShort, isCompact } = useLayout();
  const { isUndetermined, requestPermission } = usePermission('localNetwork');
  const [isBusy, setIsBusy] = useState(false);

  async function completeWelcome() {
    setIsBusy(true);
    // Continues whatever the permission's status: the Send screen explains a denial.
    await requestPermission().catch(showError);
    await engine.completeWelcome().catch(showError);
    setIsBusy(false);
  }

  return (
    <FlowScreen
      footer={
        <Button
          label={text.welcome.continue}
          isBusy={isBusy}
          onPress={() => void completeWelcome()}
        />
      }
    >
      <View style={[styles.content, !isShort && styles.tallContent]}>
        {!(isShort && isCompact) && <AppIcon size={isShort ? 60 : 86} />}
        <AppText role="heading" variant="largeTitle" style={!isShort && styles.tallHeading}>
          <AppText variant="largeTitle" color="accent" style={styles.greeting}>
            {text.welcome.greeting}
          </AppText>
          {`\n${text.common.appName}`}
        </AppText>
        {BENEFITS.map(({ icon, title, message }) => (
          <View key={title} accessible style={styles.benefit}>
            <Icon icon={icon} color="accent" size={34} />
            <View style={styles.benefitTexts}>
              <AppText style={styles.benefitTitle}>{title}</AppText>
              <AppText color="mutedText">{message}</AppText>
            </View>
          </View>
        ))}
      </View>
      {isUndetermined && (
        <AppText variant="detail" color="mutedText" isCentered style={styles.notice}>
          {text.welcome.permissionNotice}
        </AppText>
      )}
    </FlowScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: 8 },
  tallContent: { gap: 24, paddingTop: 54 },
  tallHeading: { marginBottom: 20 },
  greeting: { fontWeight: '400' },
  benefit: { flexDirection: 'row', gap: 18 },
  benefitTexts: { flex: 1 },
  benefitTitle: { fontWeight: '600' },
  notice: { paddingHorizontal: 20, paddingTop: 16 },
});
