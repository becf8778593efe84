import { useCallback } from 'react';
import { useStore } from 'react-redux';
import type { RecordReader } from '../../../domain/store/recordReader';
import type { RootState } from '../../store/types';

/** Lets an event handler read the current records without subscribing its component to them. */
export function useGetRecords(): () => RecordReader {
  const store = useStore<RootState>();
  return useCallback(() => store.getState().data.view, [store]);
}
