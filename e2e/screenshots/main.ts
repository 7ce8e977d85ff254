import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { forEachAsync } from 'es-toolkit';
import { type Device, DEVICES } from '../harness/devices';
import { launchChromium } from '../harness/launchChromium';
import { openApp } from '../harness/openApp';
import { startStack } from '../harness/startStack';
import type { Scenario } from './Scenario';

const SCENARIO_DIRECTORY = path.join(import.meta.dirname, 'scenarios');
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
/** Lets images decode and transitions end. */
const CAPTURE_DELAY_MS = 500;

// Usage: npm run screenshots -- [--devices light,dark] [<file>[/<scenario>] ...]
const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: { devices: { type: 'string', default: Object.keys(DEVICES).join(',') } },
});
const devices = Object.entries(DEVICES).filter(([name]) => options.devices.split(',').includes(name));

const stack = await startStack();
const browser = await launchChromium();

async function runScenario(scenario: Scenario, device: Device, outputDirectory: string): Promise<void> {
  const app = await openApp(browser, stack.urls, device, scenario.state ?? {});
  app.page.on('pageerror', (error) => console.error(`Uncaught error in ${scenario.name}: ${error.message}`));
  const captureScreen = async (screenName: string): Promise<void> => {
    await app.page.waitForTimeout(CAPTURE_DELAY_MS);
    await app.page.screenshot({ path: path.join(outputDirectory, `${screenName}.png`) });
  };
  try {
    await scenario.run(app, captureScreen);
  } catch (error) {
    process.exitCode = 1;
    console.error(`Scenario ${scenario.name} failed in ${outputDirectory}: ${String(error)}`);
    await captureScreen(`FAILED-${scenario.name}`);
  } finally {
    await app.page.context().close();
  }
}

try {
  for (const fileName of await readdir(SCENARIO_DIRECTORY)) {
    const groupName = path.parse(fileName).name;
    if (filters.length > 0 && !filters.some((filter) => filter.split('/')[0] === groupName)) continue;
    const { SCENARIOS } = (await import(path.join(SCENARIO_DIRECTORY, fileName))) as {
      SCENARIOS: Scenario[];
    };
    const isWholeGroup = filters.length === 0 || filters.includes(groupName);
    for (const scenario of SCENARIOS.filter(
      ({ name }) => isWholeGroup || filters.includes(`${groupName}/${name}`),
    )) {
      await forEachAsync(
        devices,
        ([deviceName, device]) =>
          runScenario(scenario, device, path.join(OUTPUT_DIRECTORY, deviceName, groupName)),
        { concurrency: availableParallelism() },
      );
      console.log(`${groupName}/${scenario.name}`);
    }
  }
} finally {
  await browser.close();
  await stack.stop();
}
