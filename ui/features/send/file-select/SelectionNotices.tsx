import ImageOff from 'lucide-react-native/icons/image-off';
import Unlink from 'lucide-react-native/icons/unlink';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../format';
import type { PhotoProgress } from '../../../platform/types';
import { AppText, Banner, Card, ProgressBar, Spinner, useAnnouncement } from '../../../primitives';
import { useEngineState } from '../../../state';
import { text } from '../../../text';
import type { Pickers } from './usePickers';

function PhotoProgressCard({ preparedCount, totalCount }: PhotoProgress) {
  const label = text.fileSelect.preparingPhotos;
  useAnnouncement(label);
  return (
    <Card style={styles.progressCard}>
      <View style={styles.progressHeader}>
        <AppText variant="label">{label}</AppText>
        {totalCount ? (
          <AppText variant="detail" color="mutedText" isTabular>
            {text.common.partOfTotal(formatCount(preparedCount), formatCount(totalCount))}
          </AppText>
        ) : (
          <Spinner />
        )}
      </View>
      {totalCount ? <ProgressBar label={label} fraction={preparedCount / totalCount} /> : null}
    </Card>
  );
}

function NoticeStack({ children }: { children: ReactNode }) {
  return Children.map(children, (child) => child && <View style={styles.notice}>{child}</View>);
}

/** What is still being prepared, and what will not be sent. */
export function SelectionNotices({ pickers }: { pickers: Pickers }) {
  const { isOverLimit, linkCount, unreadableCount } = useEngineState((state) => state.selection);
  const { photoProgress, photoProblem, openSettings } = pickers;
  const labels = text.fileSelect;
  return (
    <NoticeStack>
      {photoProgress && <PhotoProgressCard {...photoProgress} />}
      {isOverLimit && <Banner tone="danger" {...labels.overLimit} />}
      {photoProblem?.kind === 'noStorage' && (
        <Banner
          tone="danger"
          title={text.errors.insufficient_storage.title}
          message={labels.photosNeedStorage}
        />
      )}
      {photoProblem?.kind === 'denied' && (
        <Banner
          tone="warning"
          icon={ImageOff}
          {...labels.photosDenied}
          action={{ label: text.common.openSettings, onPress: openSettings }}
        />
      )}
      {photoProblem?.kind === 'leftOut' && (
        <Banner tone="warning" icon={ImageOff} message={labels.photosLeftOut(photoProblem.count)} />
      )}
      {linkCount > 0 && (
        <Banner tone="warning" icon={Unlink} message={labels.linksLeftOut(linkCount)} />
      )}
      {unreadableCount > 0 && (
        <Banner tone="warning" message={labels.unreadableLeftOut(unreadableCount)} />
      )}
    </NoticeStack>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 12 },
  progressCard: { gap: 10, paddingHorizontal: 20, paddingVertical: 18 },
  progressHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
