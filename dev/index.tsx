import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../App';
import { createAppStore } from '../src/redux/store';
import { createPreviewDependencies } from './stand-ins/create-preview-dependencies';

const dependencies = createPreviewDependencies();
const store = createAppStore(dependencies);

function PreviewApp() {
  return <App dependencies={dependencies} store={store} />;
}

registerRootComponent(PreviewApp);
