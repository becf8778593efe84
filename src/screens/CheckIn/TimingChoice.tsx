import { useTranslation } from 'react-i18next';
import type { PaymentTiming } from '../../../domain/checkIn/attendanceWrites';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FieldFrame } from '../../components/form/FieldFrame';

const TIMINGS: readonly PaymentTiming[] = ['atClass', 'today'];

interface Props {
  value: PaymentTiming;
  onChange: (timing: PaymentTiming) => void;
}

export function TimingChoice(props: Props) {
  const { t } = useTranslation();
  const label = t('checkIn.sheet.timing.label');
  const options = TIMINGS.map((value) => ({ value, label: t(`checkIn.sheet.timing.${value}`) }));
  return (
    <FieldFrame label={label}>
      <ChoiceChips label={label} options={options} {...props} />
    </FieldFrame>
  );
}
