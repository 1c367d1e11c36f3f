// The browser entry point. Query parameters:
//   profile=NAME     a separate device, to try sync in two windows
//   syncAccount=NAME the stand-in cloud account
//   date=YYYY-MM-DD  the date that the clock starts on
//   panel=hidden     no stand-in panel
//   hostUrl=URL      the address of the stand-in hosts
import { AppRegistry } from 'react-native';
import { DevApp } from '../DevApp';
import { createControls } from '../panel/createControls';
import { HOST_PORT } from '../ports.json';
import { createBrowserServices } from '../standIns/createBrowserServices';

const query = new URLSearchParams(location.search);
const controls = createControls();
const services = createBrowserServices({
  controls,
  hostUrl: query.get('hostUrl') ?? `http://127.0.0.1:${HOST_PORT}`,
  profile: query.get('profile') ?? 'default',
  date: query.get('date'),
  syncAccount: query.get('syncAccount') ?? undefined,
});
window.standInControls = controls;

AppRegistry.registerComponent('Shelfward', () => DevApp);
AppRegistry.runApplication('Shelfward', {
  rootTag: document.getElementById('root'),
  initialProps: {
    services,
    controls: query.get('panel') === 'hidden' ? null : controls,
  },
});
