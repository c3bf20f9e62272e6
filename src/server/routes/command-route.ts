import { Mutex } from 'async-mutex';
import { executeStationCommand } from '../../core/share/execute-station-command';
import { parseInput } from '../../domain/input/parse-input';
import { stationCommandSchema } from '../../domain/lan/station-api';
import { createEncryptedRoute } from './encrypted-route';
import { assertSharedDeployment, type Route } from './route';

export function createCommandRoute(): Route {
  const mutex = new Mutex();
  return createEncryptedRoute(async (message, level, routeContext) => {
    const command = parseInput(stationCommandSchema, message);
    assertSharedDeployment(routeContext, command.deployment_id);
    return mutex.runExclusive(() => executeStationCommand(routeContext.context, level, command));
  });
}
