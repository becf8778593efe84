import { zodResolver } from '@hookform/resolvers/zod';
import pick from 'lodash/pick';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { studioDetailsSchema, type StudioDetails } from '../../../domain/schemas/studio';
import { FormScreen } from '../../components/form/FormScreen';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { Notice } from '../../components/Notice';
import { useStudio } from '../../hooks/useStudio';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { useRecords } from '../../store/hooks';
import { StudioFields } from '../Auth/StudioFields';

export function StudioDetailsScreen() {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const { id, name, currency, timeZone } = useStudio();
  const hasPayments = useRecords((records) => records.list('payments').length > 0);
  const hasSessions = useRecords((records) => records.list('sessions').length > 0);
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useForm({
    resolver: zodResolver(studioDetailsSchema),
    defaultValues: { name, currency, timeZone },
  });
  const leaveScreen = useDiscardGuard(isDirty);

  function saveDetails(details: StudioDetails) {
    const payload = pick(details, Object.keys(dirtyFields));
    if (!isDirty || submitWrite({ type: 'studios.update', docId: id, payload })) leaveScreen();
  }

  return (
    <FormScreen title={t('settings.details.title')} onSave={handleSubmit(saveDetails)}>
      <StudioFields control={control} isCurrencyFixed={hasPayments} />
      {dirtyFields.timeZone && hasSessions && (
        <Notice icon="clock" message={t('settings.details.timeZoneWarning')} />
      )}
    </FormScreen>
  );
}
