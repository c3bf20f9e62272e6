import { startAlerts } from './core/alerts/start-alerts';
import { runPendingVacuum } from './core/anonymisation/pending-vacuum';
import { createRestoreController, type RestoreController } from './core/backup/restore-controller';
import { createExportController, type ExportController } from './core/exports/export-controller';
import { createBackgroundVerification } from './core/hash-chain/background-verification';
import { createLockController } from './core/lock/create-lock-controller';
import type { LockController } from './core/lock/lock-controller';
import { runWhileOpen } from './core/lock/run-while-open';
import type { Ports } from './core/ports/ports';
import type { ComplianceReport } from './domain/compliance/compliance-report';
import type { LanPages } from './domain/lan/lan-pages';
import { createShareController, type ShareController } from './server/create-share-controller';

/** The output of `npm run generate`. */
export interface GeneratedAssets {
  lanPages: LanPages;
  complianceReport: ComplianceReport;
}

export interface Application {
  readonly ports: Ports;
  readonly lock: LockController;
  readonly share: ShareController;
  readonly exports: ExportController;
  readonly restore: RestoreController;
  readonly complianceReport: ComplianceReport;
}

/** The composition root. The caller then runs `lock.start()`. */
export function createApplication(ports: Ports, assets: GeneratedAssets): Application {
  const lock = createLockController(ports);
  runWhileOpen(lock, createBackgroundVerification());
  runWhileOpen(lock, startAlerts);
  runWhileOpen(lock, (context) => void runPendingVacuum(context));
  return {
    ports,
    lock,
    share: createShareController(ports, lock, assets.lanPages),
    exports: createExportController(ports.shareSheet, lock),
    restore: createRestoreController(ports, lock),
    complianceReport: assets.complianceReport,
  };
}
