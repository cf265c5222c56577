import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import App from '../src/App';
import {createPreviewServices} from './previewServices';

const startPreview = async () => {
  const parameters = new URLSearchParams(window.location.search);
  const services = await createPreviewServices({
    scenarioName: parameters.get('scenario') ?? 'sample',
    shouldReset: parameters.has('reset'),
  });
  const Root = () => <App services={services} />;
  AppRegistry.registerComponent(appName, () => Root);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
  });
};

startPreview().catch(error => {
  document.body.style.background = 'Canvas';
  document.body.textContent = error.message;
});
