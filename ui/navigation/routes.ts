import { useNavigation, StackActions } from '@react-navigation/native';
import { useCallback } from 'react';

export type TabName = 'Send' | 'Receive' | 'ReceivedFiles' | 'Settings';

export const TABS_ROUTE = 'Tabs';
export const TRANSFER_ROUTE = 'Transfer';

/** The returned function goes back to the tabs, and selects `tabName` if it is given. */
export function useOpenTab() {
  const navigation = useNavigation();
  return useCallback(
    (tabName?: TabName) =>
      navigation.dispatch(StackActions.popTo(TABS_ROUTE, tabName && { screen: tabName })),
    [navigation],
  );
}
