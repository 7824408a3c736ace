import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FingerprintCard } from '../../components';
import { usePlatformServices } from '../../platform/context';
import {
  ConfirmationSheet,
  Row,
  RowGroup,
  SectionHeader,
  Spinner,
  TextButton,
} from '../../primitives';
import { useEngine, useToast } from '../../state';
import { text } from '../../text';

const { fingerprint: fingerprintText, regenerate } = text.settings;

function RegenerateCard() {
  const engine = useEngine();
  const { showToast, showError } = useToast();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'regenerating'>('idle');

  async function regenerateIdentity() {
    setStatus('regenerating');
    await engine.regenerateIdentity().then(() => showToast(regenerate.done), showError);
    setStatus('idle');
  }

  return (
    <>
      <RowGroup style={styles.regenerateCard}>
        {status === 'regenerating' ? (
          <Row title={regenerate.inProgress} titleColor="mutedText" trailing={<Spinner />} />
        ) : (
          <Row
            title={regenerate.action}
            titleColor="danger"
            onPress={() => setStatus('confirming')}
          />
        )}
      </RowGroup>
      {status === 'confirming' && (
        <ConfirmationSheet
          icon={KeyRound}
          {...regenerate.confirmation}
          onConfirm={() => void regenerateIdentity()}
          onCancel={() => setStatus('idle')}
        />
      )}
    </>
  );
}

export function IdentitySection({ fingerprint }: { fingerprint: string }) {
  const { writeClipboard } = usePlatformServices();
  const { showToast, showError } = useToast();
  const copyFingerprint = () =>
    void writeClipboard(fingerprint).then(() => showToast(fingerprintText.copied), showError);
  return (
    <>
      <SectionHeader
        title={fingerprintText.title}
        action={
          <TextButton
            label={text.common.copy}
            accessibilityLabel={fingerprintText.copy}
            onPress={copyFingerprint}
          />
        }
      />
      <FingerprintCard fingerprint={fingerprint} isSmall />
      <RegenerateCard />
    </>
  );
}

const styles = StyleSheet.create({ regenerateCard: { marginTop: 16 } });
