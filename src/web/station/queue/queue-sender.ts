import type { CommandReceipt } from '../../../domain/commands/command-request';
import { LAN_PATHS } from '../../../domain/lan/lan-api';
import type { StationCommand } from '../../../domain/lan/station-api';
import type { StationConnection } from '../station-connection';
import type { CommandQueue } from './command-queue';
import type { Delivery, QueueEntry } from './queue-entry';

const MAX_DELIVERY_COUNT = 300;

export interface QueueSender {
  listDeliveries(): Delivery[];
  /** Resolves to whether the phone has applied or refused the entry. */
  sendEntry(entry: QueueEntry): Promise<boolean>;
}

function toStationCommand(entry: QueueEntry): StationCommand {
  const occurred_at = new Date(entry.time.timeMs).toISOString();
  return {
    command_id: entry.commandId,
    command_name: entry.commandName,
    deployment_id: entry.deployment.id,
    station: entry.station,
    input: entry.hasEventTime ? { ...entry.input, occurred_at } : entry.input,
    base_seq: entry.baseSeq,
    confirmations: entry.confirmations,
  };
}

export function createQueueSender(queue: CommandQueue, connection: StationConnection): QueueSender {
  let deliveries: Delivery[] = [];
  return {
    listDeliveries: () => deliveries,
    async sendEntry(entry) {
      const { commandId } = entry;
      queue.updateEntry(commandId, { isAttempted: true });
      const sentJson = JSON.stringify(queue.findEntry(commandId));
      const command = toStationCommand(entry);
      const result = await connection.sendMessage<CommandReceipt>(LAN_PATHS.commands, command);
      if (result.isOk) {
        queue.removeEntry(commandId);
        const otherDeliveries = deliveries.filter((delivery) => delivery.commandId !== commandId);
        deliveries = [...otherDeliveries, { ...entry, receipt: result.value }].slice(-MAX_DELIVERY_COUNT);
        return true;
      }
      // If another tab has resubmitted the entry, this refusal refers to its previous content.
      if (result.isRefusal && JSON.stringify(queue.findEntry(commandId)) === sentJson)
        queue.updateEntry(commandId, { refusal: result.error });
      return result.isRefusal === true;
    },
  };
}
