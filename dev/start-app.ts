import { serveApp } from './host/serve-app';

void serveApp(process.env.DATA_DIRECTORY || '.data');
