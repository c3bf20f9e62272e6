import { createCommandExecutor } from '../../src/core/commands/execute-command';
import { getForceSummary } from '../../src/core/units/get-force-summary';
import { getLastSeq } from '../../src/domain/commands/command-request';
import { KEEP_START_CONFIRMATION } from '../../src/domain/time/deployment-start';
import { MINUTE_MS, toTimestamp } from '../../src/domain/time/timestamp';
import { getStrengthTotal } from '../../src/domain/units/strength';
import type { Simulation } from './simulation';

export async function logMessage(simulation: Simulation, delayMin = 0): Promise<void> {
  const { context, executeCommand, random, texts } = simulation;
  const [placeName, quantity] = [random.pickItem(texts.placeNames), random.generateInteger(12, 40)];
  const messages = texts.buildMessages(placeName, quantity);
  const randomIndex = random.generateInteger(0, messages.length - 1);
  const isRepeated = messages[randomIndex]?.subject === simulation.correctableEntry?.correction.subject;
  const messageIndex = isRepeated ? (randomIndex + 1) % messages.length : randomIndex;
  const addressing = {
    sender: random.pickItem(texts.commandPosts),
    recipient: texts.stagingArea,
    medium: random.pickItem(texts.media),
  };
  const receipt = await executeCommand(
    'addLogEntry',
    {
      ...messages[messageIndex],
      ...addressing,
      control_mark: random.generateBoolean(0.4) ? texts.controlMark : null,
      occurred_at: toTimestamp(context.ports.clock.getNow().getTime() - delayMin * MINUTE_MS),
    },
    { confirmations: [KEEP_START_CONFIRMATION] },
  );
  const correctedMessage = texts.buildMessages(placeName, quantity + 10)[messageIndex];
  const text = `${correctedMessage?.text} ${texts.correctionText}`;
  simulation.correctableEntry = {
    seq: getLastSeq(receipt),
    correction: { ...correctedMessage, ...addressing, text },
  };
}

export function logBackdatedMessage(simulation: Simulation): Promise<void> {
  return logMessage(simulation, simulation.random.generateInteger(3, 15));
}

export async function logContactMessage({ executeCommand, texts }: Simulation): Promise<void> {
  await executeCommand('addLogEntry', texts.contactMessage);
}

export async function correctLastMessage(simulation: Simulation): Promise<false | void> {
  const { executeCommand, correctableEntry } = simulation;
  if (!correctableEntry) return false;
  await executeCommand('correctLogEntry', {
    ...correctableEntry.correction,
    original_seq: correctableEntry.seq,
  });
  simulation.correctableEntry = null;
}

export async function fileReport({ executeCommand, texts }: Simulation): Promise<void> {
  await executeCommand('fileSituationReport', {
    recipient: texts.commandPosts[0],
    medium: texts.media[0],
  });
}

export async function performHandover({ context, writerIds, texts }: Simulation): Promise<void> {
  writerIds.push(...writerIds.splice(0, 1));
  await createCommandExecutor(context)('handOverShift', {
    writer_id: writerIds[0] as string,
    note: texts.handoverNote,
  });
}

export async function planMeal({ context, deploymentId, executeCommand, random }: Simulation): Promise<void> {
  const { total } = await getForceSummary(context.database, deploymentId, context.ports.clock.getNow());
  await executeCommand('saveMealPlan', {
    persons: Math.max(1, getStrengthTotal(total.strength)),
    dishes: [{ dish_id: random.pickItem(['pea_stew', 'goulash_soup', 'chili_con_carne']), serving_count: 1 }],
  });
}
