import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createServices } from './src/services/createServices';

const services = createServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
