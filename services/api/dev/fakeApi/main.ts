import { once } from 'node:events';
import { pino } from 'pino';
import { createSpeechService } from '../../src/adapters/speech/createSpeechService';
import { storeCovers } from '../../src/admin/publication/prepareMedia';
import { parseServerConfig } from '../../src/config/config';
import { OperatorError } from '../../src/errors';
import { runEntryPoint } from '../../src/runEntryPoint';
import { CONTENT_DIRECTORY } from '../devContent';
import { createDevSettingsStore, createOffsetClock } from '../devSettings';
import { devEnvironment } from '../environment';
import { createFakeMailer } from '../fakes/fakeMailer';
import { loadCachedContent } from '../loadCachedContent';
import { createFakeApi } from './createFakeApi';

await runEntryPoint(async () => {
  const print = console.log;
  const config = parseServerConfig(devEnvironment);
  const content = await loadCachedContent(CONTENT_DIRECTORY, config.MEDIA_DIRECTORY);
  await storeCovers(content.coverSources, config.MEDIA_DIRECTORY, print);

  const settingsStore = createDevSettingsStore({ hasRealTranscriber: false });
  const app = createFakeApi({
    config,
    content,
    settingsStore,
    print,
    logger: pino({ level: config.LOG_LEVEL }),
    clock: createOffsetClock(settingsStore),
    speech: createSpeechService(devEnvironment, config),
    fakeMailer: createFakeMailer(print),
  });
  await once(app.listen(config.PORT), 'listening').catch((error: Error) => {
    throw new OperatorError(`${error.message}. Set PORT to a free port.`);
  });
  print(`Fake API ready at http://localhost:${config.PORT}. Its switches are at /dev/settings.`);
});
