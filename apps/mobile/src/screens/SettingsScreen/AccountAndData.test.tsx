import { act, screen } from '@testing-library/react-native';
import { buildWordCards, openSignedInRuntime } from '@test/accountHelpers';
import { buildWordCard } from '@test/builders';
import { createFakeAccountApi, EMAIL, type FakeAccountApi } from '@test/fakes/fakeAccountApi';
import BACKUP from '@test/formats/backupVersion1.json';
import type { StoredData } from '@test/openTestRuntime';
import { pressControl, renderApp } from '@test/renderApp';

const WRITE_FAILURE_TEXT = /That wasn’t saved/;

let server: FakeAccountApi;
beforeEach(() => {
  server = createFakeAccountApi();
});

const openSettings = (data: StoredData = {}) => renderApp({ route: ['Settings'], ...data });

async function openSignedInSettings() {
  const { dispose, services } = await openSignedInRuntime(server, {
    cards: buildWordCards(3),
    profile: { reminderTime: '20:00' },
  });
  dispose();
  return renderApp({ services, route: ['Settings'] });
}

async function pickFile(text: string) {
  const services = await openSettings();
  services.fileExchange.pickedFile = { status: 'picked', text };
  await pressControl(/Import a backup/);
  return services;
}

describe('account', () => {
  it('shows the address and the last sync', async () => {
    await openSignedInSettings();

    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
    expect(screen.getByText(/Last synced today at 10:00/)).toBeOnTheScreen();
  });

  it('syncs before it signs out', async () => {
    await openSignedInSettings();
    await pressControl('English only', 'switch');

    await pressControl('Sign out');
    await pressControl('Sign out');

    expect(screen.getByText('You’re signed out')).toBeOnTheScreen();
    expect(server.getAccount().profile?.englishOnly).toBe(true);
  });

  it('warns of unsent edits before it signs out', async () => {
    const { connectivity } = await openSignedInSettings();
    act(() => connectivity.setIsOnline(false));
    await pressControl('English only', 'switch');

    await pressControl('Sign out');

    expect(screen.getByText(/1 change hasn’t been backed up yet/)).toBeOnTheScreen();
  });

  it('offers to sign in again after a 401, with the address filled in', async () => {
    await openSignedInSettings();
    server.accountsByToken.clear();

    await pressControl('Sync now');
    await pressControl('Sign in');

    expect(await screen.findByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  it('says when pulled cards cannot be stored', async () => {
    const { keyValueStore } = await openSignedInSettings();
    server.storeCards([buildWordCard()]);
    keyValueStore.isWriteFailing = true;

    await pressControl('Sync now');

    expect(screen.getByText(/Your cards couldn’t be stored/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  it.each([
    [/Export data/, 'mynah-backup-2027-01-13.json'],
    [/Export words for Anki/, 'mynah-words-2027-01-13.csv'],
  ])('%s shares %s', async (rowName, expectedName) => {
    const { fileExchange } = await openSettings({ cards: [buildWordCard()] });

    await pressControl(rowName);

    expect(fileExchange.sharedFiles).toMatchObject([{ name: expectedName }]);
  });

  it('asks for a saved word before it exports for Anki', async () => {
    await openSettings();

    await pressControl(/Export words for Anki/);

    expect(screen.getByText('Save a word first, then export it here.')).toBeOnTheScreen();
  });

  it('shows a failed write', async () => {
    const { fileStore } = await openSettings();
    fileStore.isDiskFull = true;

    await pressControl(/Export data/);

    expect(screen.getByText(WRITE_FAILURE_TEXT)).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('describes the file before it stores anything', async () => {
    const { keyValueStore } = await pickFile(JSON.stringify(BACKUP));

    expect(screen.getByText(/Backup from .*2027/)).toBeOnTheScreen();
    expect(keyValueStore.values.has('mynah/cards/0')).toBe(false);
  });

  it('stores the file’s cards once confirmed', async () => {
    const { keyValueStore } = await pickFile(JSON.stringify(BACKUP));

    await pressControl('Import');

    expect(screen.getByText('Your backup was imported')).toBeOnTheScreen();
    expect(keyValueStore.values.get('mynah/cards/0')).toContain('habit');
  });

  it('refuses a damaged file, and stores none of its valid parts', async () => {
    const { keyValueStore } = await pickFile(JSON.stringify({ ...BACKUP, gameRounds: null }));

    expect(screen.getByText('That backup is damaged')).toBeOnTheScreen();
    expect(keyValueStore.values.has('mynah/cards/0')).toBe(false);
  });

  it('shows a failed write', async () => {
    const { keyValueStore } = await pickFile(JSON.stringify(BACKUP));
    keyValueStore.isWriteFailing = true;

    await pressControl('Import');

    expect(screen.getByText(WRITE_FAILURE_TEXT)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  async function deleteData() {
    await pressControl(/Delete data/);
    await pressControl('Delete my data');
    await screen.findByText('What’s your first language?');
  }

  it.each([/Delete data/, /Delete account/])('%s says that a subscription continues', async (rowName) => {
    await openSignedInSettings();

    await pressControl(rowName);

    expect(screen.getByText(/It doesn’t cancel a subscription/)).toBeOnTheScreen();
  });

  it('clears storage, files, the token and reminders, and returns to Onboarding', async () => {
    const { fileStore, keyValueStore, reminders, tokenStore } = await openSignedInSettings();
    await pressControl(/Export data/);

    await deleteData();

    expect([...keyValueStore.values.keys()]).toEqual([]);
    expect([...fileStore.files.keys()]).toEqual([]);
    expect(tokenStore.token).toBeNull();
    expect(reminders.scheduledTimes).toEqual([]);
  });

  it('leaves the account’s cards alone when it deletes this phone’s data', async () => {
    await openSignedInSettings();

    await deleteData();

    expect(server.listCards().map((card) => card.deleted)).toEqual([false, false, false]);
  });

  it('deletes the account', async () => {
    await openSignedInSettings();

    await pressControl(/Delete account/);
    await pressControl('Delete my account');

    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
    expect(server.accountsByEmail.size).toBe(0);
  });

  it('stays signed in when the account could not be deleted', async () => {
    const { mockApi } = await openSignedInSettings();
    mockApi.onDelete('/account').networkError();

    await pressControl(/Delete account/);
    await pressControl('Delete my account');

    expect(screen.getByText(/Mynah can’t be reached right now/)).toBeOnTheScreen();
    expect(screen.getByText('Signed in')).toBeOnTheScreen();
  });
});
