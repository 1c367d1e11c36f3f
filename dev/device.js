// The device entry point of `npm run ios` and `npm run android`. It keeps the
// real adapters, except those that need a store account, a cloud or a rate host.
import { AppRegistry, Platform } from 'react-native';
import { name as appName } from '../app.json';
import { createServices } from '../src/services/createServices';
import { DevApp } from './DevApp';
import { createControls } from './panel/createControls';
import { HOST_PORT } from './ports.json';
import { createBillingStandIn } from './standIns/billing';
import { createEndpointsStandIn } from './standIns/endpoints';
import { createSyncStoreStandIn } from './standIns/syncStore';

// The Android emulator reaches the computer's loopback interface at 10.0.2.2.
const hostName = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

const controls = createControls();
const realServices = createServices();
const context = {
  controls,
  hostUrl: `http://${hostName}:${HOST_PORT}`,
  storage: realServices.storage,
};
const services = {
  ...realServices,
  billing: createBillingStandIn(context),
  endpoints: createEndpointsStandIn(context),
  syncStore: createSyncStoreStandIn(context),
};

AppRegistry.registerComponent(appName, () => () => (
  <DevApp services={services} controls={controls} />
));
