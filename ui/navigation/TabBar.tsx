import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { AppText, Icon, Touchable } from '../primitives';
import { usePageInsets } from '../primitives/page';
import { text } from '../text';
import { FLOATING_SHADOW, TAB_BAR_HEIGHT, useColors } from '../theme';
import type { TabName } from './routes';

const MAX_BAR_WIDTH = 362;

const ICON_BY_TAB_NAME: Record<TabName, LucideIcon> = {
  Send,
  Receive: RadioTower,
  ReceivedFiles: Inbox,
  Settings,
};

// VoiceOver says "tab, 1 of 4" only inside a `tabbar`, a role that Android rejects.
const ROLE_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const colors = useColors();
  const label = text.common.tabs[name];
  const color = isSelected ? 'accent' : 'mutedText';
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, isSelected && { backgroundColor: colors.accentTint }]}
    >
      <Icon icon={ICON_BY_TAB_NAME[name]} color={color} />
      <AppText variant="tab" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({
  state,
  descriptors,
  navigation,
  accessory,
}: BottomTabBarProps & { accessory: ReactNode }) {
  const colors = useColors();
  const bottom = usePageInsets().bottom - 8;
  const tabBarStyle = descriptors[state.routes[state.index]?.key ?? '']?.options.tabBarStyle;
  return (
    <View style={[styles.frame, { bottom }, tabBarStyle as ViewProps['style']]}>
      {accessory}
      <View
        {...ROLE_PROPS}
        style={[styles.bar, { backgroundColor: colors.raised, borderColor: colors.raisedBorder }]}
      >
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name as TabName}
            isSelected={index === state.index}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', alignSelf: 'center', width: '94%', maxWidth: MAX_BAR_WIDTH },
  bar: {
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    padding: 4,
    borderRadius: TAB_BAR_HEIGHT / 2,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: FLOATING_SHADOW,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 60,
    borderRadius: TAB_BAR_HEIGHT / 2,
  },
});
