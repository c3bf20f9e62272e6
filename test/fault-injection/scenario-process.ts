import { writeSync } from 'node:fs';
import { interceptSecureStoreWrites, interceptStatements } from './intercept-calls';
import { createScenarioPorts, hasJournal, SCENARIOS, startDevice } from './scenarios';

/**
 * Writes one byte to stdout for each event, synchronously: `.` before the first step and after each step, `t` before a
 * statement of a transaction that has written, and `s` before a secure-store write. It kills itself at occurrence
 * `killPoint.index` of `killPoint.event`, and otherwise waits to be killed.
 */
async function runScenario({ name, dataDirectory, seedData, killPoint }) {
  let hasStarted = false;
  let eventIndex = 0;

  function reportEvent(event) {
    hasStarted ||= event === '.';
    if (!hasStarted) return;
    writeSync(1, event);
    if (event === killPoint?.event && eventIndex++ === killPoint.index) process.kill(process.pid, 'SIGKILL');
  }

  const ports = createScenarioPorts(dataDirectory);
  const device = await startDevice({
    ...ports,
    ...interceptStatements(ports, () => hasJournal(dataDirectory) && reportEvent('t')),
    ...interceptSecureStoreWrites(ports, () => reportEvent('s')),
  });
  process.stdin.resume().on('end', () => process.exit(1));
  reportEvent('.');
  for (let stepIndex = 0; stepIndex < SCENARIOS[name].stepCount; stepIndex++) {
    await SCENARIOS[name].runStep({ ...device, dataDirectory, seedData }, stepIndex);
    reportEvent('.');
  }
}

void runScenario(JSON.parse(process.argv[2]));
