import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useLayout } from '../theme';
import { TAB_ROUTES } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

function renderTabBar({ state, navigation }) {
  return (
    <TabBar
      activeName={state.routes[state.index].name}
      onSelect={name => navigation.navigate(name)}
    />
  );
}

// On desktop the tabs are in the side column.
const renderNoTabBar = () => null;

export function TabNavigator() {
  const { isDesktop } = useLayout();
  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={isDesktop ? renderNoTabBar : renderTabBar}
    >
      {TAB_ROUTES.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
