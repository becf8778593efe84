import { lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { RecordReader } from '../../domain/store/recordReader';
import { selectIsOnline, selectIsOwner } from './selectors';
import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/**
 * Derives a value from the records and re-renders only when it differs by deep equality.
 * An inline `select` also runs on every render, so pass a stable function for expensive work.
 */
export function useRecords<T>(select: (records: RecordReader) => T): T {
  const selectMemoized = useMemo(() => lruMemoize(select), [select]);
  return useAppSelector((state) => selectMemoized(state.data.view), isEqual);
}

/** Lets an event handler read the current records without subscribing its component to them. */
export function useGetRecords(): () => RecordReader {
  const store = useStore<RootState>();
  return useCallback(() => store.getState().data.view, [store]);
}

export function useIsOwner(): boolean {
  return useAppSelector(selectIsOwner);
}

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
