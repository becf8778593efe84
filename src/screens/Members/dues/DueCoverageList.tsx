import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { allocateToDues, getOutstandingAmount, listOpenDues } from '../../../../domain/dues';
import type { Money } from '../../../../domain/records';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Divider } from '../../../components/RowGroup';
import { joinDetails, useFormat } from '../../../hooks/useFormat';
import { useRecords } from '../../../store/hooks';
import { useDescribeDue } from './useDescribeDue';

function CoveragePill({ outstanding, covered }: { outstanding: Money; covered: Money }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  if (covered === 0) return <Pill tone="due" label={t('members.settle.notCovered')} />;
  if (covered === outstanding)
    return <Pill tone="paid" icon="check" label={t('members.settle.covered')} />;
  const amount = formatMoney(outstanding - covered);
  return <Pill tone="warning" label={t('members.settle.partlyCovered', { amount })} />;
}

/** Lists the member's open dues, oldest first, and what a settlement of `amount` covers of each. */
export function DueCoverageList({ memberId, amount }: { memberId: string; amount: Money }) {
  const { formatMoney } = useFormat();
  const describeDue = useDescribeDue();
  const dues = useRecords((records) => listOpenDues(records, memberId));
  const allocations = allocateToDues(dues, amount);
  return (
    <View>
      {dues.map((due, index) => {
        const { title, date } = describeDue(due);
        const outstanding = getOutstandingAmount(due);
        return (
          <Fragment key={due.id}>
            {index > 0 && <Divider />}
            <ListRow
              title={title}
              subtitle={joinDetails(date, formatMoney(outstanding))}
              trailing={
                <CoveragePill outstanding={outstanding} covered={allocations[index]?.amount ?? 0} />
              }
            />
          </Fragment>
        );
      })}
    </View>
  );
}
