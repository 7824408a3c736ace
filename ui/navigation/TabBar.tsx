import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Platform, type ViewProps } from 'react-native';

import { BarButton, FloatingBar } from '../primitives';
import { text } from '../text';
import { useColors } from '../theme';
import type { TabName } from './routes';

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
  return (
    <BarButton
      role="tab"
      aria-selected={isSelected}
      icon={ICON_BY_TAB_NAME[name]}
      label={text.common.tabs[name]}
      color={isSelected ? 'accent' : 'mutedText'}
      onPress={onPress}
      style={isSelected && { backgroundColor: colors.accentTint }}
    />
  );
}

export function TabBar({
  state,
  descriptors,
  navigation,
  accessory,
}: BottomTabBarProps & { accessory: ReactNode }) {
  const tabBarStyle = descriptors[state.routes[state.index]?.key ?? '']?.options.tabBarStyle;
  return (
    <FloatingBar {...ROLE_PROPS} accessory={accessory} style={tabBarStyle as ViewProps['style']}>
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
    </FloatingBar>
  );
}
