import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { showTab } from '../components';
import { SideColumn } from '../features/desktop/SideColumn';
import { useLayout } from '../theme';
import { TAB_ROUTES } from './routes';
import { StackNavigator } from './StackNavigator';
import { TabBar } from './TabBar';

function SideColumnTabBar() {
  // Outside a navigator, useNavigation returns the container.
  const navigation = useNavigation();
  const activeIndex = useSyncExternalStore(
    listener => navigation.addListener('state', listener),
    () =>
      navigation.isReady()
        ? (navigation.getRootState().routes[0].state?.index ?? 0)
        : 0,
  );
  return (
    <TabBar
      activeName={TAB_ROUTES[activeIndex].name}
      onSelect={name => showTab(navigation, name)}
    />
  );
}

/** The navigator keeps its position in the tree, so resizing loses no input. */
export function AppLayout() {
  const { isDesktop } = useLayout();
  return (
    <View style={styles.columns}>
      {isDesktop && <SideColumn footer={<SideColumnTabBar />} />}
      <View style={styles.main}>
        <StackNavigator />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
