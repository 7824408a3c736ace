import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { AppIcon, EmptyState } from '../../components';
import { formatError } from '../../format';
import { Button, FlowScreen, Hero, Spinner } from '../../primitives';
import { useEngine, useEngineState, useToast } from '../../state';
import { text } from '../../text';

export function StartupScreen() {
  const engine = useEngine();
  const startup = useEngineState((state) => state.startup);
  const { showError } = useToast();

  if (startup.status === 'failed') {
    return (
      <FlowScreen>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={text.startup.failedTitle}
          message={formatError(startup.errorCode)}
        >
          <Button
            icon={RotateCw}
            label={text.startup.tryAgain}
            onPress={() => void engine.retryStartup().catch(showError)}
          />
        </EmptyState>
      </FlowScreen>
    );
  }

  const heroText =
    startup.status === 'creatingIdentity'
      ? text.startup.creatingIdentity
      : { title: text.common.appName, message: text.startup.loading };
  return (
    <FlowScreen>
      <View style={styles.content}>
        <Hero artwork={<AppIcon size={86} />} {...heroText} />
        <Spinner />
      </View>
    </FlowScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center', gap: 24 } });
