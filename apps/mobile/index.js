import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import settings from './app.json';
import {App} from './src/App';

AppRegistry.registerComponent(settings.name, () => () => <App serverUrl={settings.serverUrl} />);
