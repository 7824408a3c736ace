import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ListX from 'lucide-react-native/icons/list-x';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';

import { BarButton, FloatingBar, useAnnouncement } from '../../primitives';
import { usePressLock } from '../../primitives/usePressLock';
import { useShortcuts } from '../../primitives/useShortcuts';
import { text } from '../../text';
import type { FileActions } from './useFileActions';
import type { FileSelection } from './useFileSelection';

const labels = text.receivedFiles.actions;

function useHiddenTabBar() {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);
}

interface SelectionToolbarProps {
  selection: FileSelection;
  actions: FileActions;
}

/** Replaces the tab bar while files are selected. */
export function SelectionToolbar({ selection, actions }: SelectionToolbarProps) {
  const { files, clearFiles, selectAllFiles } = selection;
  const isLocked = usePressLock();
  useHiddenTabBar();
  useShortcuts({ onClose: clearFiles });
  useAnnouncement(text.receivedFiles.selection.title(files.length));

  return (
    <FloatingBar role="toolbar" style={isLocked && styles.locked}>
      <BarButton
        icon={CheckCheck}
        label={text.receivedFiles.selection.selectAll}
        onPress={selectAllFiles}
      />
      <BarButton icon={Share} label={labels.share} onPress={() => actions.shareFiles(files)} />
      <BarButton icon={ListX} label={labels.remove} onPress={() => actions.removeFiles(files)} />
      <BarButton
        icon={Trash}
        label={labels.delete}
        color="danger"
        onPress={() => actions.confirmDeletion(files)}
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'box-only' } });
