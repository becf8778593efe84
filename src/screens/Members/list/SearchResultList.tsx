import { useEffect, useState, type ComponentProps } from 'react';
import type { Member } from '../../../../domain/records';
import { CardList } from '../../../components/CardList';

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

function useIsTyping(query: string): boolean {
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);
  return query !== debouncedQuery;
}

/** A keystroke renders only the first rows, however many match. The rest follow after a pause. */
export function SearchResultList({ members, query, ...listProps }: Props) {
  const isTyping = useIsTyping(query);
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
