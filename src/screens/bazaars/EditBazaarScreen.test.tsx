import { screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  openDestination,
  pressButton,
  renderApp,
  setUpMemoryServer,
} from '../../../dev/testing/renderApp';
import type { BazaarStatus } from '../../api/generated';

const getServer = setUpMemoryServer();

async function openForm(status: BazaarStatus) {
  await renderApp(getServer(), { bazaar: getServer().seedBazaar({ status }) });
  await openDestination('Edit bazaar');
  await screen.findByLabelText('Name');
}

describe('Edit bazaar', () => {
  it('sends only the changed setting', async () => {
    await openForm('open');

    await fillField('Label fee', '0,20');
    await pressButton('Save');

    await waitFor(() => {
      const actual = getServer()
        .getRequests('PATCH /bazaars/:bazaarId')
        .map(({ body }) => body);
      expect(actual).toEqual([{ labelFeeCents: 20 }]);
    });
  });

  it('navigates to the dashboard after a save', async () => {
    await openForm('open');

    await fillField('Label fee', '0,20');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Dashboard' })).toBeVisible();
  });

  it('deletes a bazaar in setup after a confirmation', async () => {
    await openForm('setup');

    await pressButton('Delete bazaar');
    await screen.findByText('Delete “Spring Kids Sale”?');
    await pressButton('Delete bazaar');

    expect(await screen.findByText('Create your first bazaar')).toBeVisible();
  });

  it('offers no deletion once the sale has opened', async () => {
    await openForm('open');

    expect(screen.queryByText('Delete bazaar')).toBeNull();
  });

  it('locks the currency once the sale has opened', async () => {
    await openForm('open');

    expect(screen.getByRole('button', { name: /^Currency/ })).toBeDisabled();
  });

  it('locks the fees once the bazaar is settled', async () => {
    await openForm('settled');

    expect(screen.getByLabelText('Commission')).toBeDisabled();
  });
});
