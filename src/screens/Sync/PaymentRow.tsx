import { ListRow } from '../../components/ListRow';
import { METHOD_TONES } from '../../components/paymentAppearance';
import { Pill } from '../../components/Pill';
import { describePayment, type PaymentValue } from './describeEntry';

interface Props {
  title: string;
  subtitle: string;
  payment: PaymentValue | null;
  currency: string;
  /** A payment that is not counted is never green, which means paid. */
  isCounted?: boolean;
}

export function PaymentRow({ payment, currency, isCounted = false, ...texts }: Props) {
  const pill = payment && (
    <Pill
      label={describePayment(payment, currency)}
      icon={payment.method}
      tone={isCounted ? METHOD_TONES[payment.method] : 'warning'}
    />
  );
  return <ListRow {...texts} trailing={pill} />;
}
