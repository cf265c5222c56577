import {AppRegistry} from 'react-native';
import {createServices} from '~services';
import {excludeStorageFromCloudBackup} from '~services/cloudBackup';
import {name as appName} from './app.json';
import App from './src/App';

// Created on load, not on mount: Android runs this file without a UI to deliver
// notification events.
const services = createServices();

excludeStorageFromCloudBackup();

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
