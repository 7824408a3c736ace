import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { IncomingRequestSheets } from '../features/receive/IncomingRequestSheets';
import { TransferScreen } from '../features/transfer/TransferScreen';
import { usePlatformServices } from '../platform/context';
import type { StackScreen } from '../platform/types';
import { PortalHost } from '../primitives/Portal';
import { useColors } from '../theme';
import { TABS_ROUTE, TRANSFER_ROUTE } from './routes';
import { TabNavigator } from './TabNavigator';

const SCREENS: StackScreen[] = [
  { name: TABS_ROUTE, component: TabNavigator },
  { name: TRANSFER_ROUTE, component: TransferScreen },
];

export function RootNavigator() {
  const { StackNavigator } = usePlatformServices();
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <PortalHost>
        <StackNavigator screens={SCREENS} />
        <IncomingRequestSheets />
      </PortalHost>
    </NavigationContainer>
  );
}
