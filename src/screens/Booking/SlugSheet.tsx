import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { bookingSettingsSchema } from '../../../domain/schemas/studio';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useDiscardConfirmation } from '../../components/form/useDiscardGuard';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStudio } from '../../hooks/useStudio';
import { useLazyGetSlugAvailabilityQuery } from './bookingApi';
import { useSlugStatus } from './useSlugStatus';
import { useUpdateStudio } from './useUpdateStudio';

const formSchema = bookingSettingsSchema.pick({ slug: true });
const TAKEN_ERROR = { message: 'slugTaken' };

export function SlugSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const studio = useStudio();
  const updateStudio = useUpdateStudio();
  const { runAction, isRunning } = useAsyncAction();
  const [fetchAvailability] = useLazyGetSlugAvailabilityQuery();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { slug: studio.slug },
    mode: 'onChange',
  });
  const confirmDiscard = useDiscardConfirmation(formState.isDirty);
  const validSlug = formSchema.safeParse(useWatch({ control })).data?.slug ?? null;
  const status = useSlugStatus(validSlug === studio.slug ? null : validSlug);
  useEffect(() => {
    if (status === 'taken') setError('slug', TAKEN_ERROR);
  }, [status, setError]);

  const saveSlug = handleSubmit(async ({ slug }) => {
    const { isAvailable } = await fetchAvailability(slug).unwrap();
    if (!isAvailable) setError('slug', TAKEN_ERROR);
    else if (updateStudio({ slug })) onClose();
  });

  return (
    <Sheet
      title={t('booking.slug.title')}
      onClose={() => confirmDiscard(onClose)}
      footer={
        <Button label={t('common.save')} loading={isRunning} onPress={() => runAction(saveSlug)} />
      }
    >
      <TextField
        control={control}
        name="slug"
        label={t('booking.slug.label')}
        hint={status === 'taken' ? undefined : t(`booking.slug.status.${status}`)}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => runAction(saveSlug)}
      />
      <Notice message={t('booking.slug.warning')} />
    </Sheet>
  );
}
