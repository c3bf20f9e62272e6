import type { DeviceBranch } from './device-branch';
import type { FileBranch } from './file-branch';

export interface MergeState {
  file: FileBranch;
  device: DeviceBranch;
  /** Maps a unit or task that the file's branch creates to the same one on this device. */
  deviceIdByFileId: Map<string, string>;
  /** The keys of `deviceIdByFileId` that were also entered by hand on this device, or never left there. */
  retypedIds: Set<string>;
  /** The file's units that resemble one entered on this device. Only the user can tell whether they are the same. */
  similarIds: Set<string>;
}

export function toDeviceId({ deviceIdByFileId }: MergeState, fileId: string): string {
  return deviceIdByFileId.get(fileId) ?? fileId;
}
