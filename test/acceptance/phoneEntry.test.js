import { registerRootComponent } from 'expo';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
// jest-expo has no native mock for these libraries.
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));

// These exist only so that a test or the preview can drive a fake.
const FAKE_CONTROL_PATHS = [
  'appState.setState',
  'authenticator.setAuthentication',
  'clock.setClock',
  'fileSharing.setPickedFile',
];
// The preview and the tests each add their own version of these.
const SEPARATELY_FAKED_PATHS = ['DateTimePicker', 'openDatabase'];

function listFunctionPaths(services) {
  return Object.entries(services).flatMap(([serviceName, service]) =>
    typeof service === 'function'
      ? serviceName
      : Object.keys(service)
          .filter((memberName) => typeof service[memberName] === 'function')
          .map((memberName) => `${serviceName}.${memberName}`),
  );
}

it('gives the App real services with the same functions as the fakes', () => {
  const [renderRoot] = registerRootComponent.mock.lastCall;
  const fakePaths = listFunctionPaths(createFakeServices()).filter(
    (path) => !FAKE_CONTROL_PATHS.includes(path),
  );

  const realPaths = listFunctionPaths(renderRoot().props.services);

  expect(realPaths.sort()).toEqual([...fakePaths, ...SEPARATELY_FAKED_PATHS].sort());
});
