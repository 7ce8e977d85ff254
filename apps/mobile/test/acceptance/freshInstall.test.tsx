import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../renderApp';

it('check 1: after onboarding without an account, Home shows 0 saved words and the empty message', async () => {
  await renderApp({ profile: null });

  await pressControl('Continue');
  await pressControl('Start learning');

  expect(await screen.findByRole('button', { name: '0 saved words' })).toHaveTextContent(/^0.*saved words$/);
  expect(screen.getByText('Save your first word by tapping it in a lesson.')).toBeOnTheScreen();
});
