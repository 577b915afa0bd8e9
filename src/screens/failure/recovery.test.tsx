import { screen } from '@testing-library/react-native';

import { addItem, renderRegister, seedCatalog } from '../../../dev/testing/checkout';
import { createFakeServices } from '../../../dev/testing/fakeServices';
import {
  openDestination,
  pressButton,
  renderApp,
  restartApp,
  setUpMemoryServer,
} from '../../../dev/testing/renderApp';

const getServer = setUpMemoryServer();

describe('StartupErrorScreen', () => {
  it('starts with the stored session once the storage can be read again', async () => {
    const { services } = await renderApp(getServer(), { bazaar: getServer().seedBazaar() });
    services.keyValueStorage.setReadFault('fail');
    await restartApp(services);
    await screen.findByText('Saved data could not be opened');

    services.keyValueStorage.setReadFault(null);
    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Dashboard' })).toBeVisible();
  });
});

describe('AppErrorBoundary', () => {
  const renderError = new Error('DateTimePicker failed to render');

  async function triggerRenderError() {
    // React logs every error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const services = createFakeServices({ apiUrl: getServer().url });
    services.DateTimePicker = () => {
      throw renderError;
    };
    const { bazaar, jacket } = seedCatalog(getServer(), { role: 'organizer' });
    await renderRegister(getServer(), bazaar, services);
    await addItem(jacket);
    await openDestination('Edit bazaar');
    await pressButton(/^Starts/);
    await screen.findByText('Your cart and all sales are safe on this phone.');
    consoleError.mockRestore();
    return services;
  }

  it('reports the error', async () => {
    const { errorReporter } = await triggerRenderError();

    expect(errorReporter.reportError).toHaveBeenCalledWith(renderError, 'render');
  });

  it('leads back to the intact cart', async () => {
    await triggerRenderError();

    await pressButton('Continue');

    expect(await screen.findByLabelText('Remove Rain jacket')).toBeVisible();
  });
});
