import { useRef, useState } from 'react';
import { submitEdits, usePlannerStore } from '@/stores/planner';
import { AppError } from '@/utils/errors';
import type { Edit } from '@/utils/planner/edits';
import { exceedsRecordLimit } from '@/utils/planner/limits';

interface EditSubmission {
  limitError: Error | null;
  /** Returns false, and submits nothing, past a record limit or after an earlier success. */
  trySubmitEdits(edits: Edit[]): boolean;
}

/** Submits a sheet's edits at most once, however often its button is pressed. */
export function useEditSubmission(): EditSubmission {
  const [limitError, setLimitError] = useState<Error | null>(null);
  const wasSubmitted = useRef(false);

  function trySubmitEdits(edits: Edit[]): boolean {
    if (wasSubmitted.current) return false;
    if (exceedsRecordLimit(usePlannerStore.getState().projects, edits)) {
      setLimitError(new AppError('limit_exceeded', 'edits exceed MAX_PLANNER_RECORD_COUNTS'));
      return false;
    }
    wasSubmitted.current = true;
    submitEdits(...edits.filter((edit) => edit.action !== 'update' || Object.keys(edit.fields).length > 0));
    return true;
  }

  return { limitError, trySubmitEdits };
}
