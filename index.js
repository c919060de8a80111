// First import: it installs the standard `URL` and `URLSearchParams` globals.
import { registerRootComponent } from 'expo';
import { App } from './App';
import { registerHeadlessTask } from './src/platform/background-scheduler';
import { createNativeDependencies } from './src/platform/native-dependencies';
import { createAppStore } from './src/redux/store';
import { restoreAndProcessQueue } from './src/redux/thunks/lifecycle';

const dependencies = createNativeDependencies();

// Android runs the headless task and the UI in one JavaScript runtime. With a
// store each, they could run a job twice and overwrite each other's records.
const store = createAppStore(dependencies);

function Root() {
  return <App dependencies={dependencies} store={store} />;
}

registerRootComponent(Root);
registerHeadlessTask(() => store.dispatch(restoreAndProcessQueue()));
