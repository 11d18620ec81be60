import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import settings from './app.json';
import {App} from './src/App';

const Root = () => createElement(App, {serverUrl: settings.serverUrl});

AppRegistry.registerComponent(settings.name, () => Root);
