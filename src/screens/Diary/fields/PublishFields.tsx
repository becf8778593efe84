import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SessionInput } from '../../../../domain/schemas/classes';
import { listRegulars } from '../../../../domain/sessions';
import { SwitchField } from '../../../components/form/SwitchRow';
import { RowGroup } from '../../../components/RowGroup';
import { useStudio } from '../../../hooks/useStudio';
import { useIsOnline, useRecords } from '../../../store/hooks';

interface Props {
  /** The template whose regulars can be booked in on publishing. Null makes no offer. */
  templateId: string | null;
}

export function PublishFields({ templateId }: Props) {
  const { t } = useTranslation();
  const { bookingEnabled } = useStudio();
  const isOnline = useIsOnline();
  const { control } = useFormContext<Pick<SessionInput, 'published' | 'bookRegulars'>>();
  const isPublished = useWatch({ control, name: 'published' });
  const regularCount = useRecords((records) => listRegulars(records, templateId).length);
  const onlineHint = t(bookingEnabled ? 'diary.publish.hint' : 'diary.publish.bookingOff');
  return (
    <RowGroup>
      <SwitchField
        control={control}
        name="published"
        icon="booking"
        label={t('diary.publish.label')}
        hint={isOnline ? onlineHint : t('diary.publish.offline')}
        disabled={!isOnline}
      />
      {isPublished && regularCount > 0 && (
        <SwitchField
          control={control}
          name="bookRegulars"
          icon="members"
          label={t('diary.publish.bookRegulars', { count: regularCount })}
          hint={t('diary.publish.bookRegularsHint')}
        />
      )}
    </RowGroup>
  );
}
