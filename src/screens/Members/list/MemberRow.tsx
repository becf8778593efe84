import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getFullName } from '../../../../domain/members';
import type { Member } from '../../../../domain/records';
import { joinDetails } from '../../../hooks/useFormat';
import { BalancePill } from '../dues/BalancePill';
import { PersonCard } from './PersonCard';

interface Props {
  member: Member;
  stampLabel: string;
  isLowOnStamps: boolean;
  onPress: (memberId: string) => void;
}

export const MemberRow = memo(function MemberRow({
  member,
  stampLabel,
  isLowOnStamps,
  onPress,
}: Props) {
  const { t } = useTranslation();
  return (
    <PersonCard
      name={getFullName(member)}
      detail={joinDetails(member.archived && t('members.archived'), stampLabel)}
      detailColor={isLowOnStamps ? 'warning' : 'secondary'}
      trailing={member.dueBalance !== 0 && <BalancePill dueBalance={member.dueBalance} />}
      onPress={() => onPress(member.id)}
    />
  );
});
