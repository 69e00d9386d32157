import {AppRegistry} from 'react-native';

import {name as appName} from '../app.json';
import {DevApp} from './DevApp';

AppRegistry.registerComponent(appName, () => DevApp);
