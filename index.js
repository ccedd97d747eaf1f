import {AppRegistry} from 'react-native';
import {App} from './App';
import appConfig from './app.json';
import {createDeviceServices} from './services/device/createDeviceServices';

const services = createDeviceServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appConfig.name, () => PhoneApp);
