import type { DeploymentPlan } from '../../domain/backup/restore-plan';
import type { ProgressOptions } from '../../domain/progress';
import type { CoreContext } from '../context';
import type { FileBranch } from '../merge/read-branches';
import type { DeploymentSection } from './backup-records';
import { DeploymentPlanner, inspectDeviceCopy } from './plan-deployment';
import { readBackup, type BackupSummary, type OpenBackup, type SectionVisitor } from './read-backup';

export interface RestorePreview extends BackupSummary {
  backup: OpenBackup;
  plans: DeploymentPlan[];
  /** One for each diverged deployment. */
  branches: FileBranch[];
}

/** Reads and verifies the whole file, and plans each of its deployments. It changes no deployment. */
export function previewRestore(
  context: CoreContext,
  backup: OpenBackup,
  options: ProgressOptions = {},
): Promise<RestorePreview> {
  const plans: DeploymentPlan[] = [];
  const branches: FileBranch[] = [];

  async function createVisitor(section: DeploymentSection): Promise<SectionVisitor> {
    const planner = new DeploymentPlanner(
      context,
      section,
      await inspectDeviceCopy(context, section.id, options.signal),
    );
    return {
      visitEntries: (page) => planner.visitEntries(page),
      async finishSection(rows) {
        const plan = await planner.createPlan(rows, options.signal);
        plans.push(plan);
        if (plan.outcome === 'diverged') branches.push(planner.branch);
      },
    };
  }

  return context.trackWork(async () => ({
    ...(await readBackup(backup, createVisitor, options)),
    backup,
    plans,
    branches,
  }));
}
