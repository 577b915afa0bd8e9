import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  renderApp,
  setUpMemoryServer,
} from '../../../dev/testing/renderApp';

const getServer = setUpMemoryServer();

async function submitBazaar() {
  await pressButton('Create bazaar');
  await screen.findByRole('heading', { name: 'Dashboard' });
  return getServer().records.bazaars;
}

async function pickTime(label: RegExp, timestamp: string) {
  await pressButton(label);
  fireEvent(screen.getByTestId('date-time-picker'), 'change', new Date(timestamp));
}

describe('New bazaar', () => {
  beforeEach(async () => {
    await renderApp(getServer());
    await screen.findByText('Create your first bazaar');
    await pressButton('New bazaar');
    await fillField('Name', 'Spring Kids Sale');
  });

  it('needs only a name', async () => {
    const actual = await submitBazaar();

    expect(actual).toMatchObject([
      {
        name: 'Spring Kids Sale',
        type: 'children',
        currency: 'EUR',
        timeZone: 'Europe/Berlin',
        commissionPct: 15,
        labelFeeCents: 0,
        useLabels: true,
        scanMode: 'camera',
        settlementMode: 'manual',
        preSorted: false,
        useVendorPortal: false,
      },
    ]);
  });

  it('saves the chosen modules', async () => {
    fireEvent(screen.getByRole('switch', { name: 'Barcode labels' }), 'valueChange', false);
    fireEvent.press(screen.getByRole('radio', { name: 'No codes' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Automatic' }));

    const actual = await submitBazaar();

    expect(actual).toMatchObject([{ useLabels: false, scanMode: 'none', settlementMode: 'auto' }]);
  });

  it('refuses a commission above 50% without a request', async () => {
    await fillField('Commission', '50.01');
    await pressButton('Create bazaar');

    expect(await screen.findByText('Enter 0 to 50, with at most two decimals.')).toBeVisible();
    expect(getServer().getRequests('POST /bazaars')).toEqual([]);
  });

  it('expands a collapsed section that holds an error', async () => {
    await pressButton(/More fees and rules/);
    await fillField('Price steps', '0.25');
    await pressButton(/More fees and rules/);
    await pressButton('Create bazaar');

    expect(await screen.findByText('Use steps of €0.10.')).toBeVisible();
  });

  it('moves the end along with the start', async () => {
    await pickTime(/^Starts/, '2031-05-10T07:00:00Z');

    const actual = await submitBazaar();

    expect(actual).toMatchObject([{ endsAt: '2031-05-10T11:00:00.000Z' }]);
  });

  it('refuses an end before the start', async () => {
    await pickTime(/^Ends/, '2020-01-01T07:00:00Z');
    await pressButton('Create bazaar');

    expect(await screen.findByText('Choose an end after the start.')).toBeVisible();
  });

  it('shows a field error of the server at its field', async () => {
    getServer().refuseCalls('POST /bazaars', 422, 'validation_failed', {
      errors: [{ field: 'labelFeeCents', code: 'out_of_range' }],
    });

    await pressButton('Create bazaar');

    const actual = await screen.findByHintText('This is outside the allowed range.');
    expect(actual).toHaveAccessibleName('Label fee');
  });

  it('creates one bazaar with the latest values after a lost response', async () => {
    getServer().dropResponses('POST /bazaars');
    await pressButton('Create bazaar');
    await screen.findByText(/The server cannot be reached/);

    getServer().clearFaults();
    await fillField('Commission', '20');
    const actual = await submitBazaar();

    expect(actual).toMatchObject([{ commissionPct: 20 }]);
  });

  it('keeps the input when the discard prompt is declined', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spring Kids Sale');
  });

  it('leaves when the discard prompt is confirmed', async () => {
    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('Create your first bazaar')).toBeVisible();
  });
});
