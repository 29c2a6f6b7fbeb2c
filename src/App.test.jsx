import { fireEvent, render, screen } from '@testing-library/react-native';
import { createMemoryKeyValueStore } from '../dev/standIns/createMemoryKeyValueStore';
import { createFaultyKeyValueStore } from '../test/createFaultyKeyValueStore';
import { createTestServices } from '../test/createTestServices';
import { App } from './App';
import { createRuntimeLoader } from './runtime';

function renderWithStorage(keyValueStore) {
  const services = createTestServices({
    keyValueStore,
    splashScreen: { hideSplash: jest.fn() },
  });
  render(
    <App services={services} loadRuntime={createRuntimeLoader(services)} />,
  );
  return services;
}

beforeEach(() => {
  jest.useFakeTimers();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

describe('when storage cannot be opened', () => {
  let keyValueStore;
  let services;

  beforeEach(() => {
    keyValueStore = createFaultyKeyValueStore();
    keyValueStore.failAfterWrites(0);
    services = renderWithStorage(keyValueStore);
  });

  test('the error screen replaces the splash', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(services.splashScreen.hideSplash).toHaveBeenCalled();
  });

  test('the error is reported', () => {
    expect(services.crashReporter.reportedErrors).toMatchObject([
      { message: 'Injected write failure' },
    ]);
  });

  test('Try again opens the app once storage works', async () => {
    keyValueStore.stopFailing();

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Skip')).toBeOnTheScreen();
  });
});

test('data of a newer format asks for an update', () => {
  renderWithStorage(createMemoryKeyValueStore([['formatVersion', '2']]));

  expect(screen.getByText('Update Litremark')).toBeOnTheScreen();
});
