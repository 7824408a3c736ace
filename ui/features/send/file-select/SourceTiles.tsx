import type { LucideIcon } from 'lucide-react-native';
import Files from 'lucide-react-native/icons/files';
import DirectoryIcon from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Icon, Spinner, Touchable } from '../../../primitives';
import { text } from '../../../text';
import { useColors, useLayout } from '../../../theme';
import type { Pickers } from './usePickers';

const TILE_HEIGHT = 76;
const MIN_TILE_WIDTH = 110;

interface SourceTileProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isBusy?: boolean;
  onPress: () => void;
}

function SourceTile({ icon, title, subtitle, isBusy, onPress }: SourceTileProps) {
  const colors = useColors();
  const { isCompact } = useLayout();
  const minWidth = MIN_TILE_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      disabled={isBusy}
      onPress={onPress}
      style={[
        styles.tile,
        isCompact && styles.compactTile,
        { minWidth, backgroundColor: colors.surface },
      ]}
    >
      <View style={styles.icon}>
        {isBusy ? <Spinner color="accent" /> : <Icon icon={icon} color="accent" size={26} />}
      </View>
      <View style={styles.texts}>
        <AppText style={styles.title}>{title}</AppText>
        {!isCompact && (
          <AppText variant="detail" color="mutedText" style={styles.subtitle}>
            {subtitle}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

export function SourceTiles({
  pickers,
  onComposeText,
}: {
  pickers: Pickers;
  onComposeText: () => void;
}) {
  const labels = text.fileSelect;
  return (
    <View style={styles.grid}>
      <SourceTile icon={Files} {...labels.files} onPress={pickers.pickFiles} />
      <SourceTile icon={DirectoryIcon} {...labels.directory} onPress={pickers.pickDirectories} />
      <SourceTile
        icon={Images}
        {...labels.photos}
        isBusy={pickers.photoProgress !== null}
        onPress={pickers.pickPhotos}
      />
      <SourceTile icon={MessageSquareText} {...labels.text} onPress={onComposeText} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 18 },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TILE_HEIGHT,
    paddingLeft: 20,
    paddingRight: 8,
    borderRadius: TILE_HEIGHT / 2,
  },
  compactTile: { minHeight: 56 },
  icon: { width: 26 },
  texts: { flex: 1 },
  title: { fontWeight: '600' },
  subtitle: { fontSize: 13, lineHeight: 18 },
});
