import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { program } from 'commander';
import { devEnvironment } from '../dev/environment';
import { createFeedbackEngine } from '../src/adapters/model/createFeedbackEngine';
import { OperatorError } from '../src/errors';
import { runEntryPoint } from '../src/runEntryPoint';
import { computeMetrics, type Prediction } from './computeMetrics';
import { predictRows } from './predictRows';
import { readExpectedRows } from './readExpectedRows';

async function writePredictions(path: string, predictions: Prediction[]): Promise<void> {
  const lines = predictions.map(
    ({ id, verified, isCorrect, errors }) => `${JSON.stringify({ id, verified, isCorrect, errors })}\n`,
  );
  await writeFile(path, lines.join('')).catch((error: Error) => {
    throw new OperatorError(`Cannot write ${path}: ${error.message}`);
  });
}

async function evaluateFeedback(expectedPath: string, { output }: { output?: string }): Promise<void> {
  if (output && resolve(output) === resolve(expectedPath)) {
    throw new OperatorError(`--output must differ from the expected file, ${expectedPath}`);
  }
  const expectedRows = await readExpectedRows(expectedPath);
  const engine = createFeedbackEngine(devEnvironment);
  // An unwritable path fails before any model call is paid for.
  if (output) await writePredictions(output, []);

  const failureReasons: string[] = [];
  const rows = await predictRows(engine, expectedRows, (reason) => failureReasons.push(reason));
  if (output) await writePredictions(output, rows);

  console.log(`engine: ${devEnvironment.FEEDBACK_ENGINE}\nrows: ${rows.length}`);
  for (const [name, value] of Object.entries(computeMetrics(rows))) {
    console.log(`${name}: ${value?.toFixed(2) ?? 'no data'}`);
  }
  if (failureReasons.length > 0) {
    throw new OperatorError(
      `${failureReasons.length} of ${rows.length} rows failed and count as unverified. First cause: ${failureReasons[0]}`,
    );
  }
}

await runEntryPoint(() =>
  program
    .name('eval:feedback')
    .description('Runs the configured feedback pipeline on labelled sentences and prints its metrics.')
    .argument('<expected.jsonl>', 'rows of { id, source, text, edits }')
    .option('--output <predictions.jsonl>', 'file for rows of { id, verified, isCorrect, errors }')
    .action(evaluateFeedback)
    .parseAsync(),
);
