import type { DeploymentPlan, RestoreOutcome } from '../../domain/backup/restore-plan';
import type { Deployment } from '../../domain/entities/deployment';
import { EMPTY_CHAIN_HEAD, type ChainBreak, type ChainHead } from '../../domain/log/log-entry';
import { createTimeSlicer } from '../../domain/progress';
import type { CoreContext } from '../context';
import { findDeployment } from '../deployments/deployment-queries';
import { getDeploymentState } from '../deployments/deployment-state';
import type { Checkpoint } from '../hash-chain/checkpoints';
import { EntryVerifier } from '../hash-chain/entry-verifier';
import {
  getChainHead,
  readEntryPages,
  selectStoredEntries,
  type StoredEntry,
} from '../hash-chain/stored-entries';
import { verifyChain } from '../hash-chain/verify-chain';
import type { FileBranch } from '../merge/read-branches';
import type { BackupRow, DeploymentSection } from './backup-records';
import { isEntryIntact, selectMissingEntries } from './compare-logs';
import { listRecordedOrganizations } from './restore-organizations';

interface DeviceCopy {
  deployment: Deployment | null;
  head: ChainHead;
  checkpoint: Checkpoint | undefined;
  chainBreak: ChainBreak | null;
  inheritedBreak: ChainBreak | null;
}

export async function inspectDeviceCopy(
  context: CoreContext,
  deploymentId: string,
  signal?: AbortSignal,
): Promise<DeviceCopy> {
  const checkpoint = await context.checkpoints.get(deploymentId);
  const deployment = await findDeployment(context.database, deploymentId);
  const head = await getChainHead(context.database, deploymentId);
  const { inheritedBreak } = await getDeploymentState(context.database, deploymentId);
  const isKnown = deployment !== null || head.seq > 0 || checkpoint !== undefined;
  const chainBreak = isKnown ? (await verifyChain(context, deploymentId, { signal })).chainBreak : null;
  return { deployment, head, checkpoint, chainBreak, inheritedBreak };
}

/** Compares one deployment of the file, page by page, with the device's copy. It changes nothing. */
export class DeploymentPlanner {
  /** The file's entries that the device lacks, if it does not simply continue the device's log. */
  readonly branch: FileBranch;
  private readonly context: CoreContext;
  private readonly section: DeploymentSection;
  private readonly device: DeviceCopy;
  private readonly verifier: EntryVerifier;
  private fileHead: ChainHead = EMPTY_CHAIN_HEAD;
  /** A break found by verifying the file's hashes, as opposed to the one that its section declares. */
  private detectedBreak: ChainBreak | null = null;
  private hasPersonalData = false;
  private containsCheckpoint: boolean;
  private fileContainsDeviceHead: boolean;
  private deviceContainsFileHead = true;
  private wouldDiscardIntactEntry = false;

  constructor(context: CoreContext, section: DeploymentSection, device: DeviceCopy) {
    this.context = context;
    this.section = section;
    this.device = device;
    this.branch = { deploymentId: section.id, firstDifferingSeq: 0, intactEntries: [], alteredSeqs: [] };
    this.verifier = new EntryVerifier(context.ports.cryptoProvider.computeSha256);
    this.containsCheckpoint = !device.checkpoint;
    this.fileContainsDeviceHead = device.head.seq === 0;
  }

  async visitEntries(page: StoredEntry[]): Promise<void> {
    const { head } = this.device;
    for (const entry of page) {
      this.detectedBreak ??= this.verifyEntry(entry);
      this.hasPersonalData ||= entry.personal_salt !== null;
      this.fileContainsDeviceHead ||= entry.seq === head.seq && entry.hash === head.hash;
      this.fileHead = { seq: entry.seq, hash: entry.hash };
    }
    const missingEntries = await selectMissingEntries(this.context.database, this.section.id, page);
    this.deviceContainsFileHead = missingEntries.at(-1) !== page.at(-1);
    if (this.fileContainsDeviceHead) return;
    for (const entry of missingEntries) await this.addExtraEntry(entry);
  }

  async createPlan(rows: readonly BackupRow[], signal?: AbortSignal): Promise<DeploymentPlan> {
    const { section, device } = this;
    this.detectedBreak ??= this.verifier.verifyEnd();
    const outcome = await this.selectOutcome(signal);
    const loggedFields: Partial<Deployment> | undefined = this.verifier.replay.entities.deployments.get(
      section.id,
    )?.fieldValues;
    const name = section.name ?? device.deployment?.name ?? loggedFields?.name;
    return {
      deploymentId: section.id,
      name: typeof name === 'string' ? name : null,
      outcome,
      fileHead: this.fileHead,
      deviceHead: device.head,
      fileBreak: section.chain_break ?? this.detectedBreak,
      deviceBreak: device.chainBreak,
      organizations: listRecordedOrganizations(this.verifier.replay, rows),
      firstDifferingSeq: outcome === 'diverged' ? this.branch.firstDifferingSeq : null,
    };
  }

  private verifyEntry(entry: StoredEntry): ChainBreak | null {
    this.containsCheckpoint ||= entry.hash === this.device.checkpoint?.hash;
    return this.verifier.verifyEntry(entry);
  }

  private async addExtraEntry(entry: StoredEntry): Promise<void> {
    const { context, section, device, branch } = this;
    const { seq } = entry;
    branch.firstDifferingSeq ||= seq;
    if (isEntryIntact(context, entry)) branch.intactEntries.push(entry);
    else branch.alteredSeqs.push(seq);
    // Up to the checkpoint, a log that contains the checkpoint is the authentic one. Beyond it, either log can be.
    if (!device.chainBreak || this.wouldDiscardIntactEntry || seq <= (device.checkpoint?.seq ?? 0)) return;
    const deviceEntry = await selectStoredEntries(context.database, section.id)
      .where('entry.seq', '=', seq)
      .executeTakeFirst();
    this.wouldDiscardIntactEntry = deviceEntry !== undefined && isEntryIntact(context, deviceEntry);
  }

  private async selectOutcome(signal?: AbortSignal): Promise<RestoreOutcome> {
    const { deployment, head, checkpoint } = this.device;
    if (!deployment && head.seq === 0) return 'added';
    const isFileAnonymised = this.fileHead.seq > 0 && !this.hasPersonalData;
    if (deployment?.anonymised || checkpoint?.anonymised || isFileAnonymised) return 'anonymised';
    if (await this.canRepair(signal)) return 'repaired';
    if (this.fileContainsDeviceHead) return this.fileHead.seq > head.seq ? 'extended' : 'equal';
    return this.deviceContainsFileHead ? 'older' : 'diverged';
  }

  /** No checkpoint confirms an inherited break, so only a file that is intact at that `seq` disproves it. */
  private resolvesInheritedBreak(): boolean {
    const { inheritedBreak } = this.device;
    if (!inheritedBreak || inheritedBreak.cause === 'row') return true;
    return inheritedBreak.seq < (this.section.chain_break?.seq ?? this.fileHead.seq + 1);
  }

  private async canRepair(signal?: AbortSignal): Promise<boolean> {
    if (!this.device.chainBreak || this.detectedBreak || this.fileHead.seq === 0) return false;
    if (this.wouldDiscardIntactEntry || !this.resolvesInheritedBreak()) return false;
    const slicer = createTimeSlicer(signal);
    for await (const page of readEntryPages(this.context.database, this.section.id, this.fileHead.seq)) {
      if (page.some((entry) => this.verifyEntry(entry))) return false;
      if (slicer.isExpired()) await slicer.yieldToEventLoop();
    }
    return this.containsCheckpoint;
  }
}
