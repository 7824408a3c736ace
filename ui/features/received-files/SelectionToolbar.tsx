import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ListX from 'lucide-react-native/icons/list-x';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, useAnnouncement } from '../../primitives';
import { usePageInsets } from '../../primitives/page';
import { useShortcuts } from '../../primitives/useShortcuts';
import { text } from '../../text';
import { FLOATING_SHADOW, TAB_BAR_HEIGHT, useColors, type ColorName } from '../../theme';
import type { FileActions } from './useFileActions';
import type { FileSelection } from './useFileSelection';

const labels = text.receivedFiles.actions;

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  onPress: () => void;
}

function ToolbarButton({ icon, label, color, onPress }: ToolbarButtonProps) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} color={color} />
      <AppText variant="tab" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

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
  const { files, clearFiles } = selection;
  const colors = useColors();
  const bottom = usePageInsets().bottom - 8;
  useHiddenTabBar();
  useShortcuts({ onClose: clearFiles });
  useAnnouncement(text.receivedFiles.selection.title(files.length));

  return (
    <View
      role="toolbar"
      style={[
        styles.toolbar,
        { bottom, backgroundColor: colors.raised, borderColor: colors.raisedBorder },
      ]}
    >
      <ToolbarButton icon={Share} label={labels.share} onPress={() => actions.shareFiles(files)} />
      <ToolbarButton
        icon={ListX}
        label={labels.remove}
        onPress={() => actions.removeFiles(files)}
      />
      <ToolbarButton
        icon={Trash}
        label={labels.delete}
        color="danger"
        onPress={() => actions.confirmDeletion(files)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    padding: 4,
    borderRadius: TAB_BAR_HEIGHT / 2,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: FLOATING_SHADOW,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 80,
    paddingHorizontal: 12,
    borderRadius: TAB_BAR_HEIGHT / 2,
  },
});
