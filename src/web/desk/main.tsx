/** @jsxImportSource preact */
import '../station/prepare-runtime';
import { startStation } from '../station/start-station';
import { DeskPage } from './desk-page';

startStation('desk', (station) => <DeskPage station={station} />);
