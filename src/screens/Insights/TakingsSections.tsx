import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Takings } from '../../../domain/insights/takings';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { useFormat } from '../../hooks/useFormat';
import { useStaffName } from '../../hooks/useStaffName';
import { PaymentRow, SubtotalRow } from './TakingsRows';

function Section({ title, children }: { title: string; children: ReactElement[] }) {
  if (children.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>{children}</RowGroup>
    </>
  );
}

export function TakingsSections({ takings }: { takings: Takings }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const getStaffName = useStaffName();
  const navigation = useNavigation();
  return (
    <>
      <Section title={t('insights.takings.staff')}>
        {takings.staff.map(({ userId, ...subtotal }) => (
          <SubtotalRow key={userId} title={getStaffName(userId)} subtotal={subtotal} />
        ))}
      </Section>
      <Section title={t('insights.takings.classes')}>
        {takings.classes.map(({ sessionId, title, sessionStartsAt, ...subtotal }) => (
          <SubtotalRow
            key={sessionId}
            title={title ?? t('insights.takings.otherClass')}
            detail={sessionStartsAt && formatDateTime(sessionStartsAt)}
            subtotal={subtotal}
            onPress={sessionId ? () => navigation.navigate('CheckIn', { sessionId }) : undefined}
          />
        ))}
      </Section>
      {(['cardSales', 'settlements'] as const).map((name) => (
        <Section key={name} title={t(`insights.takings.${name}`)}>
          {takings[name].map((payment) => (
            <PaymentRow key={payment.id} payment={payment} />
          ))}
        </Section>
      ))}
    </>
  );
}
