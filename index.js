import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/app';
import {createNativeServices, readAppConfig} from './src/shared/native';

const services = createNativeServices(readAppConfig());

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
