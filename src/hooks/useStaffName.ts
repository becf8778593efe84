import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useRecords } from '../store/hooks';
import { selectAuthor } from '../store/selectors';

/** Returns a function that names the staff member behind a record's `createdBy` user id. */
export function useStaffName(): (userId: string) => string {
  const { t } = useTranslation();
  const ownUserId = useAppSelector((state) => selectAuthor(state)?.userId);
  const team = useRecords((records) => records.list('staff'));
  return useCallback(
    (userId) => {
      if (userId === ownUserId) return t('common.you');
      const staff = team.find((candidate) => candidate.userId === userId);
      return staff?.name ?? staff?.email ?? t(`common.role.${staff?.role ?? 'assistant'}`);
    },
    [ownUserId, t, team],
  );
}
