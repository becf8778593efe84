import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listWeeklyDates } from '../../../../domain/schedule/weeklyRepeat';
import { weeklyRepeatSchema, type WeeklyRepeat } from '../../../../domain/schemas/classes';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { RowGroup } from '../../../components/RowGroup';
import { useFormat } from '../../../hooks/useFormat';
import { DEFAULT_WEEK_COUNT, WeekCountField } from '../fields/WeekCountField';

export function RepeatFields() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isRepeating, setIsRepeating] = useState(false);
  const { field } = useController<WeeklyRepeat, 'weekCount'>({ name: 'weekCount' });
  const repeat = weeklyRepeatSchema.safeParse(useWatch()).data;
  const dates = isRepeating && repeat ? listWeeklyDates(repeat.date, repeat.weekCount) : [];
  const lastDate = dates.at(-1);

  function switchRepeat(isOn: boolean) {
    setIsRepeating(isOn);
    field.onChange(isOn ? DEFAULT_WEEK_COUNT : 1);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="repeat"
          label={t('diary.editor.repeat')}
          hint={
            lastDate &&
            t('diary.editor.repeatUntil', { count: dates.length, date: formatDate(lastDate) })
          }
          value={isRepeating}
          onChange={switchRepeat}
        />
      </RowGroup>
      {isRepeating && <WeekCountField />}
    </>
  );
}
