import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { bookingSettingsSchema } from '../../../domain/schemas/studio';
import { Button } from '../../components/Button';
import { IntegerField } from '../../components/form/NumberField';
import { useDiscardConfirmation } from '../../components/form/useDiscardGuard';
import { Sheet } from '../../components/Sheet';
import { useStudio } from '../../hooks/useStudio';
import { useUpdateStudio } from './useUpdateStudio';

const formSchema = bookingSettingsSchema.pick({ bookingCutoffHours: true });

export function CutoffSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { bookingCutoffHours } = useStudio();
  const updateStudio = useUpdateStudio();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { bookingCutoffHours },
  });
  const confirmDiscard = useDiscardConfirmation(formState.isDirty);

  const saveCutoff = handleSubmit((fields) => {
    if (updateStudio(fields)) onClose();
  });

  return (
    <Sheet
      title={t('booking.cutoff.title')}
      onClose={() => confirmDiscard(onClose)}
      footer={<Button label={t('common.save')} onPress={saveCutoff} />}
    >
      <IntegerField
        control={control}
        name="bookingCutoffHours"
        label={t('booking.cutoff.label')}
        hint={t('booking.cutoff.hint')}
        autoFocus
      />
    </Sheet>
  );
}
