import { createSpeechService } from '../adapters/speech/createSpeechService';
import { systemClock } from '../clock';
import { runEntryPoint } from '../runEntryPoint';
import { createAdminProgram } from './createAdminProgram';

await runEntryPoint(() =>
  createAdminProgram({
    environment: process.env,
    clock: systemClock,
    print: console.log,
    createSpeechService,
  }).parseAsync(),
);
