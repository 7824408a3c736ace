import type { ReceivedFile } from '@sidehop/core';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FileArtwork } from '../../components';
import { usePlatformServices } from '../../platform/context';
import { useColors } from '../../theme';

const SIZE = 44;

interface ReceivedFileImageProps {
  file: ReceivedFile;
  isMissing: boolean;
}

/** A thumbnail if the platform can decode the file, and otherwise its category's artwork. */
export function ReceivedFileImage({ file, isMissing }: ReceivedFileImageProps) {
  const colors = useColors();
  const { Thumbnail } = usePlatformServices();
  // The list reuses a row for other files, so a failure is recorded with its file's ID.
  const [undecodableId, setUndecodableId] = useState<string | null>(null);
  const recordFailure = useCallback(() => setUndecodableId(file.id), [file.id]);
  const isMedia = file.category === 'image' || file.category === 'video';

  if (!isMedia || isMissing || undecodableId === file.id) {
    return (
      <View style={[styles.frame, isMissing && styles.dimmed]}>
        <FileArtwork kind={file.category} />
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.frame, styles.rounded, { backgroundColor: colors.fill }]}>
      <Thumbnail key={file.id} file={file} size={SIZE} onError={recordFailure} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', width: SIZE, height: SIZE },
  rounded: { borderRadius: 10, overflow: 'hidden' },
  dimmed: { opacity: 0.4 },
});
