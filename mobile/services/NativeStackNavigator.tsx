import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackNavigatorProps } from '@sidehop/ui';

const Stack = createNativeStackNavigator();

export function NativeStackNavigator({ screens }: StackNavigatorProps) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {screens.map((screen) => (
        <Stack.Screen key={screen.name} {...screen} />
      ))}
    </Stack.Navigator>
  );
}
