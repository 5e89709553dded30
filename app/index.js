import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
// Android delivers a notification's events before any screen exists, or with none at all.
import './src/services/device/push';

AppRegistry.registerComponent(name, () => App);
