import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { STACK_ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false };

export function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {STACK_ROUTES.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
