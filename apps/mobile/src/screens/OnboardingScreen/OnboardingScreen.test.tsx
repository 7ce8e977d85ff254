import { screen } from '@testing-library/react-native';
import * as Localization from 'expo-localization';
import type { TestServices } from '@test/createTestServices';
import { pressControl, renderApp } from '@test/renderApp';

function readStoredProfile(services: TestServices) {
  return JSON.parse(services.keyValueStore.values.get('mynah/profile')!).data;
}

function setPhoneLanguage(languageCode: string) {
  const [locale] = Localization.getLocales();
  jest.spyOn(Localization, 'getLocales').mockReturnValue([{ ...locale, languageCode }]);
}

beforeEach(() => setPhoneLanguage('en'));

it.each([
  ['vi', /Tiếng Việt/],
  ['de', /English or another language/],
])('on a phone set to %s, preselects %s', async (languageCode, expectedName) => {
  setPhoneLanguage(languageCode);

  await renderApp({ profile: null });

  expect(await screen.findByRole('radio', { name: expectedName })).toBeChecked();
});

it('stores A2 for a learner who is not sure of their level', async () => {
  const services = await renderApp({ profile: null });

  await pressControl('Continue');
  await pressControl(/Not sure/, 'radio');
  await pressControl('Start learning');

  expect(readStoredProfile(services)).toMatchObject({ level: 'A2', accountId: null });
});

it('stores the chosen level', async () => {
  const services = await renderApp({ profile: null });

  await pressControl('Continue');
  await pressControl(/C1/, 'radio');
  await pressControl('Start learning');

  expect(readStoredProfile(services).level).toBe('C1');
});

it('says so when the profile cannot be stored', async () => {
  const services = await renderApp({ profile: null });
  services.keyValueStore.isWriteFailing = true;

  await pressControl('Continue');
  await pressControl('Start learning');

  expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
});
