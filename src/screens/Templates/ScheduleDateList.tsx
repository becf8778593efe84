import { useTranslation } from 'react-i18next';
import type { ScheduleDate } from '../../../domain/api/schedule';
import type { LocalDate } from '../../../domain/records';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useFormat } from '../../hooks/useFormat';

const STATUS_ICONS = { scheduled: 'calendarCheck', cancelled: 'calendarCancel' } as const;

interface Props {
  dates: readonly ScheduleDate[];
  selectedDates: readonly LocalDate[];
  onToggle: (date: LocalDate) => void;
}

export function ScheduleDateList({ dates, selectedDates, onToggle }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <RowGroup>
      {dates.map(({ date, status }) => {
        const title = formatDate(date, 'dddd D MMMM');
        return status === 'available' ? (
          <ListRow
            key={date}
            title={title}
            checked={selectedDates.includes(date)}
            onPress={() => onToggle(date)}
          />
        ) : (
          <ListRow
            key={date}
            title={title}
            subtitle={t(`templates.plan.status.${status}`)}
            leading={<Icon name={STATUS_ICONS[status]} size={28} color="muted" />}
          />
        );
      })}
    </RowGroup>
  );
}
