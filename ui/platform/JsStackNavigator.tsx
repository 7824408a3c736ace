import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';

import type { StackNavigatorProps } from './types';

const Stack = createStackNavigator();

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  animation: 'none',
  cardStyle: { flex: 1 },
};

/** The stack for platforms that have no native code from react-native-screens. */
export function JsStackNavigator({ screens }: StackNavigatorProps) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {screens.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
