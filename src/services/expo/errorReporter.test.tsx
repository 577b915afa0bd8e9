import * as Sentry from '@sentry/react-native';

import { createErrorReporter } from './errorReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
  setUser: jest.fn(),
}));

const DSN = 'https://key@sentry.example/1';

beforeEach(() => {
  jest.clearAllMocks();
});

it('does not use Sentry without a DSN', () => {
  createErrorReporter(undefined).reportError(new Error('failure'), 'saleUpload');

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

it('tags an error with its source', () => {
  const error = new Error('failure');

  createErrorReporter(DSN).reportError(error, 'saleUpload');

  expect(Sentry.captureException).toHaveBeenCalledWith(error, { tags: { source: 'saleUpload' } });
});

it('sets the user id', () => {
  createErrorReporter(DSN).setUserId('user-1');

  expect(Sentry.setUser).toHaveBeenCalledWith({ id: 'user-1' });
});

it('clears the user for a null id', () => {
  createErrorReporter(DSN).setUserId(null);

  expect(Sentry.setUser).toHaveBeenCalledWith(null);
});

it('sends the user id and no other personal data', () => {
  createErrorReporter(DSN);
  const [{ beforeSend }] = Sentry.init.mock.lastCall;

  const actual = beforeSend({
    message: 'failure',
    user: { id: 'user-1', email: 'anna@example.com', ip_address: '192.0.2.1' },
    contexts: { device: { name: "Anna's phone", model: 'Pixel 9' } },
    breadcrumbs: [{ data: { url: '/vendors?search=Berger' } }],
    request: { headers: { Authorization: 'Bearer secret' } },
    extra: { phone: '+49 170 1234567' },
  });

  expect(actual).toEqual({
    message: 'failure',
    user: { id: 'user-1' },
    contexts: { device: { model: 'Pixel 9' } },
  });
});
