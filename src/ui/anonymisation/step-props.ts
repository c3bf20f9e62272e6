import type { Dispatch, SetStateAction } from 'react';
import type { AnonymisationPreview, TermSelection } from '../../domain/anonymisation/term-selection';

export interface StepProps {
  preview: AnonymisationPreview;
  selection: TermSelection;
  setSelection: Dispatch<SetStateAction<TermSelection>>;
  /** Example: `Step 1 of 3`. */
  caption: string;
  /** Undefined in the first step. */
  onBack: (() => void) | undefined;
  onContinue: () => void;
}
