import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MergeOverlap, MergePreview } from '../../../../domain/api/members';
import { getFullName } from '../../../../domain/members';
import { isMoneyMethod } from '../../../../domain/money';
import type { PaymentEntry } from '../../../../domain/records';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { joinDetails, useFormat } from '../../../hooks/useFormat';
import { BalancePill } from '../dues/BalancePill';

function OverlapRow({ overlap }: { overlap: MergeOverlap }) {
  const { title, startsAt, keptPayment, surplusPayment } = overlap;
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormat();
  const formatPayment = ({ method, amount }: PaymentEntry) =>
    amount > 0
      ? `${t(`common.method.${method}`)} ${formatMoney(amount)}`
      : t(`common.method.${method}`);

  const sentences: string[] = [t('members.merge.overlap.checkIn')];
  if (keptPayment)
    sentences.push(t('members.merge.overlap.kept', { payment: formatPayment(keptPayment) }));
  if (surplusPayment) {
    const { method } = surplusPayment;
    sentences.push(
      t(`members.merge.overlap.${isMoneyMethod(method) ? 'money' : method}`, {
        payment: formatPayment(surplusPayment),
      }),
    );
  }
  return (
    <ListRow
      icon="warning"
      title={joinDetails(title, formatDateTime(startsAt))}
      subtitle={sentences.join(' ')}
    />
  );
}

export function MergeResult({ preview }: { preview: MergePreview }) {
  const { member, stampCount, attendanceCount, overlaps } = preview;
  const { t } = useTranslation();
  return (
    <>
      {overlaps.length > 0 && (
        <View>
          <SectionHeading title={t('members.merge.overlapHeading')} />
          {overlaps.map((overlap) => (
            <OverlapRow key={overlap.sessionId} overlap={overlap} />
          ))}
        </View>
      )}
      <View>
        <SectionHeading title={t('members.merge.resultHeading')} />
        <ListRow
          icon="member"
          title={getFullName(member)}
          subtitle={joinDetails(member.email, member.phone)}
          trailing={<BalancePill dueBalance={member.dueBalance} />}
        />
        <ListRow
          icon="history"
          title={joinDetails(
            t('members.merge.attendanceCount', { count: attendanceCount }),
            t('members.stampsLeft', { count: stampCount }),
          )}
          subtitle={t('members.merge.keepsEverything')}
        />
        {member.notes !== '' && (
          <ListRow icon="note" title={t('members.notes.label')} subtitle={member.notes} />
        )}
      </View>
    </>
  );
}
