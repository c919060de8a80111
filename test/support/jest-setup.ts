import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Metro bundles this source file. The prebuilt one that Jest resolves has uncompiled worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual(
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  ),
);

// Thrown after the test, because React and the error boundary would catch a throw from `console`.
const consoleErrors = [];

for (const method of ['warn', 'error']) {
  console[method] = (...args) => {
    consoleErrors.push(new Error(`console.${method}: ${format(...args)}`));
  };
}

function throwConsoleError() {
  const [firstError] = consoleErrors.splice(0);
  if (firstError) {
    throw firstError;
  }
}

afterEach(throwConsoleError);
// The last test's components unmount after its `afterEach` above.
afterAll(throwConsoleError);
