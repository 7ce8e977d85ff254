import { readFile } from 'node:fs/promises';
import { createSampleCards } from '../../../apps/mobile/dev/sampleCards';
import { stubRefusal } from '../../harness/apiStubs';
import type { AppSession } from '../../harness/openApp';
import { signIn } from '../../harness/signIn';
import type { Scenario } from '../Scenario';

const state = {
  cards: createSampleCards(new Date()),
  values: { playlists: [{ id: 'bus', name: 'On the bus', lessonIds: ['a-slow-morning'] }] },
};

async function exportBackup(app: AppSession): Promise<string> {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressText(app.t('data.export.title')),
  ]);
  return readFile(await download.path(), 'utf8');
}

async function pickFile(app: AppSession, controlKey: string, text: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressText(app.t(controlKey)),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'backup',
    state,
    async run(app, captureScreen) {
      await app.openPath('/settings');
      const backupText = await exportBackup(app);
      await captureScreen('section');
      await pickFile(app, 'data.import.title', 'A shopping list');
      await captureScreen('import-foreign');
      await pickFile(app, 'data.import.chooseAnother', backupText.slice(0, 500));
      await captureScreen('import-damaged');
      await pickFile(app, 'data.import.chooseAnother', backupText);
      await captureScreen('import');
      await app.pressControl(app.t('data.import.confirm'));
      await captureScreen('imported');
    },
  },
  {
    name: 'delete-data',
    state,
    async run(app, captureScreen) {
      await app.openPath('/settings');
      await app.pressText(app.t('data.deleteData.title'));
      await captureScreen('delete-data');
      await app.pressControl(app.t('data.deleteData.confirm'));
      await app.waitForText(app.t('onboarding.language.title'));
    },
  },
  {
    name: 'delete-account',
    state,
    async run(app, captureScreen) {
      await stubRefusal(app, '/sync', 'service_unavailable');
      await signIn(app);
      await app.pressText(app.t('data.deleteData.title'));
      await captureScreen('delete-data-unsent');
      await app.pressControl(app.t('common.cancel'));
      await captureScreen('deletion-rows');
      await app.pressText(app.t('data.deleteAccount.title'));
      await captureScreen('delete-account');
      await app.pressControl(app.t('data.deleteAccount.confirm'));
      await app.waitForText(app.t('data.deleteAccount.done'));
      await captureScreen('account-deleted');
    },
  },
];
