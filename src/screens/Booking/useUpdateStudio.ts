import type { PayloadInput } from '../../../domain/writes/write';
import { useStudio } from '../../hooks/useStudio';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';

export function useUpdateStudio(): (payload: PayloadInput<'studios.update'>) => boolean {
  const { id } = useStudio();
  const submitWrite = useSubmitWrite();
  return (payload) => submitWrite({ type: 'studios.update', docId: id, payload });
}
