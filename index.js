import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import App from './src/App';
import { phoneDevices } from './src/devices';

function PhoneApp() {
  return <App devices={phoneDevices} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
