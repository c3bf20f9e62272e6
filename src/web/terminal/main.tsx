/** @jsxImportSource preact */
import '../station/prepare-runtime';
import { startStation } from '../station/start-station';
import { createGateStore } from './gate-store';
import { TerminalPage } from './terminal-page';
import { GateContext } from './use-gate';

startStation('terminal', (station) => (
  <GateContext.Provider value={createGateStore(station.client, station.deviceStorage)}>
    <TerminalPage station={station} />
  </GateContext.Provider>
));
