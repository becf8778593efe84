import { useTranslation } from 'react-i18next';
import type { Member } from '../../../../domain/records';
import { joinDetails, useFormat } from '../../../hooks/useFormat';

/** Returns a function that gives the details that distinguish two members with the same name. */
export function useDescribeRecord(): (member: Member) => string {
  const { t } = useTranslation();
  const { formatDate, toDate } = useFormat();
  return ({ archived, email, phone, createdAt }) =>
    joinDetails(
      archived && t('members.archived'),
      email ?? phone,
      t('members.merge.addedOn', { date: formatDate(toDate(createdAt)) }),
    );
}
