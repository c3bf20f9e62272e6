import { exportWebApp } from '../../dev/host/export-web-app';

export default async function buildWebApp() {
  if (!process.env.DEV_SERVER_URL) await exportWebApp();
}
