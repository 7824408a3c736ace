import { getErrorCode, type ErrorCode } from '@sidehop/core';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useEffect, useState } from 'react';
import { Linking, ScrollView, StyleSheet } from 'react-native';

import { usePlatformServices } from '../../platform/context';
import { AppText, Banner, Button, ButtonRow, Card, Spinner } from '../../primitives';
import { useEngine, useToast } from '../../state';
import { text } from '../../text';
import { parseWebLink } from './parseWebLink';

const { receivedText } = text.receivedFiles;

function TextCard({ content }: { content: string }) {
  const { writeClipboard } = usePlatformServices();
  const { showToast, showError } = useToast();
  const link = parseWebLink(content);
  const copyText = () =>
    void writeClipboard(content).then(() => showToast(receivedText.copied), showError);
  return (
    <Card style={styles.card}>
      <ScrollView focusable nestedScrollEnabled alwaysBounceVertical={false} style={styles.content}>
        <AppText selectable>{content}</AppText>
      </ScrollView>
      <ButtonRow>
        <Button variant="secondary" icon={Copy} label={text.common.copy} onPress={copyText} />
        {link !== null && (
          <Button
            variant="secondary"
            icon={ExternalLink}
            label={receivedText.open}
            onPress={() => void Linking.openURL(link).catch(showError)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

function TextLoader({ fileId }: { fileId: string }) {
  const engine = useEngine();
  const [content, setContent] = useState<string | null>(null);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  useEffect(() => {
    engine.readReceivedText(fileId).then(setContent, (error) => setErrorCode(getErrorCode(error)));
  }, [engine, fileId]);

  if (errorCode) return <Banner tone="warning" {...text.errors[errorCode]} />;
  if (content !== null) return <TextCard content={content} />;
  return (
    <Card style={[styles.card, styles.loadingCard]}>
      <Spinner />
    </Card>
  );
}

/** Shows a received text as plain text: nothing in it is interpreted or opened by itself. */
export function ReceivedTextCard({ fileId }: { fileId: string }) {
  return <TextLoader key={fileId} fileId={fileId} />;
}

const styles = StyleSheet.create({
  card: { gap: 16, padding: 16 },
  /** As high as the card of a one-line text. */
  loadingCard: { justifyContent: 'center', minHeight: 122 },
  content: { maxHeight: 250, paddingHorizontal: 4 },
});
