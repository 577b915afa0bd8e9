import { screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  renderApp,
  restartApp,
  setUpMemoryServer,
} from '../../../dev/testing/renderApp';

const SUBJECT = 'Labels are offset';
const BODY = 'They print 2 mm too low.';

const getServer = setUpMemoryServer();

async function openSupport() {
  await pressButton('Settings');
  await pressButton('Contact support');
}

async function sendMessage() {
  const { services } = await renderApp(getServer());
  await openSupport();
  await fillField('Subject', SUBJECT);
  await fillField('Message', BODY);
  await pressButton('Send message');
  return services;
}

describe('Support', () => {
  it('sends appVersion with the message', async () => {
    await sendMessage();

    const expected = [{ subject: SUBJECT, body: BODY, appVersion: '1.0.0' }];
    await waitFor(() => expect(getServer().records.supportMessages).toMatchObject(expected));
  });

  it('lists a sent message', async () => {
    await sendMessage();

    expect(await screen.findByText(SUBJECT)).toBeVisible();
  });

  it('keeps the draft through a failure and a restart', async () => {
    getServer().refuseCalls('POST /support', 400, 'malformed_request');
    const services = await sendMessage();
    await screen.findByText(/did not understand/);

    await restartApp(services);
    await openSupport();

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(BODY);
  });

  it('keeps no draft of a sent message', async () => {
    const services = await sendMessage();
    await screen.findByText(/Message sent/);

    await restartApp(services);
    await openSupport();

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
  });

  it('deletes a sent message after a confirmation', async () => {
    await sendMessage();

    await pressButton(new RegExp(SUBJECT));
    await pressButton('Delete message');
    await pressButton('Delete');

    expect(await screen.findByText(/will be listed here/)).toBeVisible();
  });
});
