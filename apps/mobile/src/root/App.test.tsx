import { render, screen } from '@testing-library/react-native';
import { createTestServices } from '@test/createTestServices';
import { seedStorage } from '@test/openTestRuntime';
import { pressControl, renderApp } from '@test/renderApp';
import { App } from './App';

async function launchWithShard(shardText: string, isReadFailing = false) {
  const services = createTestServices();
  await seedStorage(services, {});
  services.keyValueStore.values.set('mynah/cards/0', shardText);
  services.keyValueStore.isReadFailing = isReadFailing;
  render(<App services={services} />);
  await screen.findByText('Your data didn’t open');
  return services.keyValueStore;
}

it('leaves a corrupt value untouched', async () => {
  const keyValueStore = await launchWithShard('{"version":1,"da');

  expect(keyValueStore.values.get('mynah/cards/0')).toBe('{"version":1,"da');
});

it('keeps the bytes of a corrupt value that the learner sets aside', async () => {
  const keyValueStore = await launchWithShard('corrupt');

  await pressControl('Continue without that part');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect([...keyValueStore.values.values()]).toContain('corrupt');
});

it('opens on a retry after a failed read', async () => {
  const keyValueStore = await launchWithShard('{"version":1,"data":[]}', true);
  keyValueStore.isReadFailing = false;

  await pressControl('Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('asks for an update when a value has a newer format', async () => {
  await launchWithShard('{"version":2,"data":[]}');

  expect(screen.getByText(/newer version of Mynah/)).toBeOnTheScreen();
});

it('applies the chosen appearance to the system’s own controls', async () => {
  const { systemTheme } = await renderApp({ values: { preferences: { appearance: 'dark' } } });

  expect(systemTheme.setAppearance).toHaveBeenLastCalledWith('dark');
});
