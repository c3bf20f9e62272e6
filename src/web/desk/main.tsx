/** @jsxImportSource preact */
import '../station/prepare-runtime';
import { startStation } from '../station/start-station';
import { DeskPage } from './desk-page';
import { createDeskStore } from './desk-store';
import { DeskContext } from './use-desk';

startStation('desk', (station) => (
  <DeskContext.Provider value={createDeskStore(station.client, station.deviceStorage)}>
    <DeskPage station={station} />
  </DeskContext.Provider>
));
