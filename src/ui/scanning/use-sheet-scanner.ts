import { useRef, useState, type ReactNode } from 'react';
import type { AppError } from '../../domain/errors/app-error';
import { addScannedText, INITIAL_SCAN_STATE } from '../../domain/scanning/scan-state';
import { useApplication } from '../application';
import { useSheetHandler } from './use-sheet-handler';

interface SheetScanner {
  receivedParts: readonly boolean[];
  error: AppError | null;
  /** Set while a sheet that may describe a present unit awaits the user's decision. */
  identityDialog: ReactNode;
  addText: (text: string) => void;
  /** Ignores the repeats that a camera reports while a code stays in view. */
  addCameraText: (text: string) => void;
}

export function useSheetScanner(): SheetScanner {
  const { lock, ports } = useApplication();
  const { handleReport, identityDialog } = useSheetHandler();
  const [scanState, setScanState] = useState(INITIAL_SCAN_STATE);
  // Several codes of one camera frame arrive before the next render.
  const latestRef = useRef({ scanState, cameraText: '' });

  function addText(text: string): void {
    if (identityDialog) return;
    const nextState = addScannedText(latestRef.current.scanState, text);
    latestRef.current.scanState = nextState;
    setScanState(nextState);
    ports.deviceControls.playHaptic(nextState.error ? 'warning' : 'selection');
    if (!nextState.error) lock.recordUserActivity();
    if (nextState.report) handleReport(nextState.report);
  }

  return {
    receivedParts: scanState.receivedParts,
    error: scanState.error,
    identityDialog,
    addText,
    addCameraText(text) {
      if (identityDialog || text === latestRef.current.cameraText) return;
      latestRef.current.cameraText = text;
      addText(text);
    },
  };
}
