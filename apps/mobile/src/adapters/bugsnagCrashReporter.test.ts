import Bugsnag from '@bugsnag/expo';
import { startBugsnag } from './bugsnagCrashReporter';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn() }));

it('does not start Bugsnag without an API key', () => {
  startBugsnag(undefined);

  expect(Bugsnag.start).not.toHaveBeenCalled();
});

it('records no request or log breadcrumbs', () => {
  startBugsnag('key');

  expect(Bugsnag.start).toHaveBeenCalledWith(
    expect.objectContaining({ enabledBreadcrumbTypes: ['state', 'error'] }),
  );
});

it('reports an error to Bugsnag', () => {
  const error = new Error('Render failed');

  startBugsnag('key').reportError(error);

  expect(Bugsnag.notify).toHaveBeenCalledWith(error);
});
