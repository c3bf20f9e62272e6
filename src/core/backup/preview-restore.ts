import type { DeploymentPlan } from '../../domain/backup/restore-plan';
import type { ProgressOptions } from '../../domain/progress';
import type { CoreContext } from '../context';
import type { DeploymentSection } from './backup-records';
import { DeploymentPlanner, inspectDeviceCopy } from './plan-deployment';
import { readBackup, type BackupSummary, type OpenBackup, type SectionVisitor } from './read-backup';

export interface RestorePreview extends BackupSummary {
  backup: OpenBackup;
  plans: DeploymentPlan[];
}

/** Reads and verifies the whole file, and plans each of its deployments. It changes no deployment. */
export function previewRestore(
  context: CoreContext,
  backup: OpenBackup,
  options: ProgressOptions = {},
): Promise<RestorePreview> {
  const plans: DeploymentPlan[] = [];

  async function createVisitor(section: DeploymentSection): Promise<SectionVisitor> {
    const planner = new DeploymentPlanner(
      context,
      section,
      await inspectDeviceCopy(context, section.id, options.signal),
    );
    return {
      visitEntries: (page) => planner.visitEntries(page),
      finishSection: async (rows) => void plans.push(await planner.createPlan(rows, options.signal)),
    };
  }

  return context.trackWork(async () => ({
    ...(await readBackup(backup, createVisitor, options)),
    backup,
    plans,
  }));
}
