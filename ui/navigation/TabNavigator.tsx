import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReceiveScreen } from '../features/receive/ReceiveScreen';
import { ReceivedFilesScreen } from '../features/received-files/ReceivedFilesScreen';
import { SendScreen } from '../features/send/SendScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TransferPills } from '../features/transfer/TransferPills';
import { InertView } from '../primitives/InertView';
import { ScreenFocusContext } from '../primitives/Portal';
import { TabBarAccessoryHeightContext } from '../primitives/TabScreen';
import { useVisibleTransferId } from '../state';
import { TRANSFER_ROUTE, type TabName } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

/** A covered screen stays mounted, so its controls, animations and sheets must be suspended. */
function FocusScope({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <InertView isInert={!isFocused} style={styles.fill}>
      <ScreenFocusContext value={isFocused}>{children}</ScreenFocusContext>
    </InertView>
  );
}

export function TabNavigator() {
  const navigation = useNavigation();
  const visibleTransferId = useVisibleTransferId();
  const [accessoryHeight, setAccessoryHeight] = useState(0);

  useEffect(() => {
    if (visibleTransferId !== null) navigation.dispatch(CommonActions.navigate(TRANSFER_ROUTE));
  }, [navigation, visibleTransferId]);

  const accessory = (
    <View onLayout={(event) => setAccessoryHeight(event.nativeEvent.layout.height)}>
      {visibleTransferId === null && <TransferPills />}
    </View>
  );

  return (
    <FocusScope>
      <TabBarAccessoryHeightContext value={accessoryHeight}>
        <Tab.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <FocusScope>{children}</FocusScope>}
          tabBar={(props) => <TabBar {...props} accessory={accessory} />}
        >
          <Tab.Screen name="Send" component={SendScreen} />
          <Tab.Screen name="Receive" component={ReceiveScreen} />
          <Tab.Screen name="ReceivedFiles" component={ReceivedFilesScreen} />
          <Tab.Screen name="Settings" component={SettingsScreen} />
        </Tab.Navigator>
      </TabBarAccessoryHeightContext>
    </FocusScope>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
