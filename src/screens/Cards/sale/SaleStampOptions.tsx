import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ClassStampOffer } from '../../../../domain/cards/sales';
import { getDueDate } from '../../../../domain/dues';
import { isMoneyMethod } from '../../../../domain/money';
import { ListRow } from '../../../components/ListRow';
import { usePaymentAppearance } from '../../../components/paymentAppearance';
import { joinDetails, useFormat } from '../../../hooks/useFormat';
import type { SaleStamps } from './useSaleStamps';

export function SaleStampOptions({ stamps }: { stamps: SaleStamps }) {
  const { classOffer, unpaidClasses } = stamps;
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatMoney, toDate } = useFormat();
  const getPaymentAppearance = usePaymentAppearance();
  if (!classOffer && unpaidClasses.length === 0) return null;

  function describeClass({ session, payment }: ClassStampOffer): string {
    if (!payment) return joinDetails(session.title, formatDateTime(session.startsAt));
    const key = isMoneyMethod(payment.method) ? 'replacesMoney' : 'replacesPayment';
    return t(`cards.sell.${key}`, { payment: getPaymentAppearance(payment).label });
  }

  const unpaidDates = unpaidClasses.map((due) => formatDate(toDate(getDueDate(due))));
  return (
    <View>
      {classOffer && (
        <ListRow
          title={t('cards.sell.stampClass')}
          subtitle={describeClass(classOffer)}
          checked={stamps.isClassStamped}
          onPress={stamps.toggleClass}
        />
      )}
      {unpaidClasses.length > 0 && (
        <ListRow
          title={t('cards.sell.coverUnpaid', { count: unpaidClasses.length })}
          subtitle={joinDetails(
            t('cards.sell.clears', { amount: formatMoney(sumBy(unpaidClasses, 'amount')) }),
            unpaidDates.join(', '),
          )}
          checked={stamps.areUnpaidCovered}
          onPress={stamps.toggleUnpaid}
        />
      )}
    </View>
  );
}
