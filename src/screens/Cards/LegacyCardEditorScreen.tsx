import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { legacyCardFormSchema } from '../../../domain/schemas/stampCards';
import { getExpiryInstant } from '../../../domain/stampCards';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { IntegerField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { Fill, Row } from '../../components/Row';
import { SectionHeading } from '../../components/SectionHeading';
import { useSnackbar } from '../../components/SnackbarProvider';
import { Text } from '../../components/Text';
import { createId } from '../../device/createId';
import { useStudio } from '../../hooks/useStudio';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import type { ScreenProps } from '../routes';
import { CardFace } from './face/CardFace';
import { useMemberName } from './useMemberName';

function toCardFields(
  { lastValidDate, ...fields }: z.output<typeof legacyCardFormSchema>,
  timeZone: string,
) {
  const expiresAt = lastValidDate && getExpiryInstant(lastValidDate, timeZone);
  return { ...fields, expiresAt, legacy: true } as const;
}

export function LegacyCardEditorScreen({ route }: ScreenProps<'LegacyCardEditor'>) {
  const { memberId } = route.params;
  const { t } = useTranslation();
  const { timeZone } = useStudio();
  const showSnackbar = useSnackbar();
  const submitWrite = useSubmitWrite();
  const memberName = useMemberName(memberId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(legacyCardFormSchema),
    defaultValues: {
      name: t('cards.existing.defaultName'),
      total: 10,
      remaining: undefined,
      lastValidDate: null,
    },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const validValues = legacyCardFormSchema.safeParse(useWatch({ control })).data;
  const preview = validValues && toCardFields(validValues, timeZone);

  const saveCard = handleSubmit((values) => {
    const payload = { memberId, ...toCardFields(values, timeZone) };
    if (!submitWrite({ type: 'stampCards.set', docId: createId(), payload })) return;
    showSnackbar({ message: t('cards.existing.added', { card: values.name }) });
    leaveScreen();
  });

  return (
    <FormScreen
      title={t('cards.member.addExisting')}
      subtitle={memberName}
      saveLabel={t('cards.existing.save')}
      onSave={saveCard}
    >
      <Text color="secondary" testID="legacy-explanation">
        {t('cards.existing.explanation')}
      </Text>
      <TextField control={control} name="name" label={t('cards.field.name')} />
      <Row gap="md" align="flex-start">
        <Fill>
          <IntegerField control={control} name="total" label={t('cards.existing.total')} />
        </Fill>
        <Fill>
          <IntegerField control={control} name="remaining" label={t('cards.existing.remaining')} />
        </Fill>
      </Row>
      <DateTimeField
        control={control}
        name="lastValidDate"
        mode="date"
        label={t('cards.field.validThrough')}
        emptyText={t('cards.noExpiry')}
      />
      {preview && (
        <>
          <SectionHeading title={t('cards.existing.preview')} />
          <CardFace
            card={{ ...preview, openingBalance: preview.remaining, usedCount: 0, voidedAt: null }}
          />
        </>
      )}
    </FormScreen>
  );
}
