import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import type { StackParams } from 'app/navigation/routes';
import { ROOT_SCREENS, SHARED_SCREENS } from 'app/navigation/screens';

const Stack = createNativeStackNavigator<StackParams>();

/** One tab's stack: its root screen, followed by the screens that any tab can open. */
export function TabStack({ rootName }: { readonly rootName: keyof typeof ROOT_SCREENS }): ReactElement {
  const screens = Object.entries({ [rootName]: ROOT_SCREENS[rootName], ...SHARED_SCREENS });
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {screens.map(([name, component]) => (
        <Stack.Screen key={name} name={name as keyof StackParams} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
