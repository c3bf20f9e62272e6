import { writeSync } from 'node:fs';
import { createScenarioPorts, SCENARIOS, startDevice } from './scenarios';

/** Writes one byte to stdout before the first step and after each step, synchronously, and then waits to be killed. */
async function runScenario({ name, dataDirectory, seedData }) {
  const device = { ...(await startDevice(createScenarioPorts(dataDirectory))), dataDirectory, seedData };
  process.stdin.resume().on('end', () => process.exit(1));
  writeSync(1, '.');
  for (let stepIndex = 0; stepIndex < SCENARIOS[name].stepCount; stepIndex++) {
    await SCENARIOS[name].runStep(device, stepIndex);
    writeSync(1, '.');
  }
}

void runScenario(JSON.parse(process.argv[2]));
