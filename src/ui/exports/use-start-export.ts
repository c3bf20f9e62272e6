import type { ExportJob } from '../../core/exports/run-export';
import { useApplication, useCoreContext } from '../application';

/** The returned function starts `job`. `ExportDialog` shows its progress or failure, and the share sheet follows. */
export function useStartExport(): (job: ExportJob) => void {
  const { startExport } = useApplication().exports;
  const context = useCoreContext();
  return (job) => void startExport(context, job);
}
