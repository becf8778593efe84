import type { ComponentProps } from 'react';
import type { Member } from '../../../../domain/records';
import { CardList } from '../../../components/CardList';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';

/** More rows than fit above an open keyboard. */
const IMMEDIATE_ROW_COUNT = 10;
const TYPING_DEBOUNCE_MS = 400;

interface Props extends Omit<ComponentProps<typeof CardList<Member>>, 'data'> {
  members: readonly Member[];
  query: string;
}

/** Keying by index updates the mounted rows in place, which is cheaper than replacing them. */
function getRowKey(_member: Member, index: number): string {
  return String(index);
}

/** A keystroke renders only the first rows, however many match. The rest follow after a pause. */
export function SearchResultList({ members, query, ...listProps }: Props) {
  const isTyping = useDebouncedValue(query, TYPING_DEBOUNCE_MS) !== query;
  return (
    <CardList
      // Remounting returns the list to the top when a search starts or ends.
      key={query === '' ? 'all' : 'matches'}
      data={isTyping ? members.slice(0, IMMEDIATE_ROW_COUNT) : members}
      keyExtractor={getRowKey}
      {...listProps}
    />
  );
}
