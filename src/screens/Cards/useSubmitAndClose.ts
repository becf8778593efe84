import { useRef } from 'react';
import type { WriteRequest } from '../../../domain/writes/write';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';

/**
 * Returns a function that queues a sheet's write, closes the sheet and returns true. It ignores
 * later calls, because a second tap can arrive before the sheet unmounts.
 */
export function useSubmitAndClose(onClose: () => void): (request: WriteRequest) => boolean {
  const submitWrite = useSubmitWrite();
  const isSubmittedRef = useRef(false);
  return (request) => {
    if (isSubmittedRef.current || !submitWrite(request)) return false;
    isSubmittedRef.current = true;
    onClose();
    return true;
  };
}
