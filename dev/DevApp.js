import { StyleSheet, View } from 'react-native';
import { App } from '../src/App';
import { DevPanel } from './panel/DevPanel';

/** The app, with the stand-in panel beside it when `controls` is given. */
export function DevApp({ services, controls }) {
  return (
    <View style={styles.root}>
      <App services={services} />
      {controls && <DevPanel controls={controls} />}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
