import { zodResolver } from '@hookform/resolvers/zod';
import pick from 'lodash/pick';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CardTerms } from '../../../domain/cards/sales';
import type { StampCardTemplate } from '../../../domain/records';
import { stampCardTemplateFieldsSchema } from '../../../domain/schemas/stampCards';
import type { WriteRequest } from '../../../domain/writes/write';
import { useDialog } from '../../components/DialogProvider';
import { FormScreen } from '../../components/form/FormScreen';
import { IntegerField, MoneyField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Fill, Row } from '../../components/Row';
import { SectionHeading } from '../../components/SectionHeading';
import { createId } from '../../device/createId';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { useRecords } from '../../store/hooks';
import type { ScreenProps } from '../routes';
import { DEFAULT_STAMP_COUNT, TemplatePreview } from './templates/TemplatePreview';

export function CardTemplateEditorScreen({ route }: ScreenProps<'CardTemplateEditor'>) {
  const { templateId = null } = route.params;
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  const submitWrite = useSubmitWrite();
  const template = useRecords((records) => records.get('stampCardTemplates', templateId));
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useForm<CardTerms>({
    resolver: zodResolver(stampCardTemplateFieldsSchema),
    defaultValues: {
      name: template?.name ?? '',
      stamps: template?.stamps ?? DEFAULT_STAMP_COUNT,
      price: template?.price,
      validDays: template?.validDays ?? null,
    },
  });
  const leaveScreen = useDiscardGuard(isDirty);

  function submitAndLeave(request: WriteRequest): void {
    if (submitWrite(request)) leaveScreen();
  }

  function saveTemplate(terms: CardTerms): void {
    if (templateId === null) {
      submitAndLeave({ type: 'stampCardTemplates.set', docId: createId(), payload: terms });
    } else if (isDirty) {
      const payload = pick(terms, Object.keys(dirtyFields));
      submitAndLeave({ type: 'stampCardTemplates.update', docId: templateId, payload });
    } else {
      leaveScreen();
    }
  }

  async function deleteTemplate({ id, name }: StampCardTemplate): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('cards.templates.deleteTitle', { name }),
      message: t('cards.templates.soldUnchanged'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) submitAndLeave({ type: 'stampCardTemplates.delete', docId: id, payload: {} });
  }

  return (
    <FormScreen
      title={t(templateId ? 'cards.templates.edit' : 'cards.templates.add')}
      onSave={handleSubmit(saveTemplate)}
      actions={
        template && (
          <IconButton
            icon="delete"
            color="due"
            label={t('cards.templates.delete')}
            onPress={() => void deleteTemplate(template)}
          />
        )
      }
    >
      {template && template.soldCount > 0 && (
        <Notice tone="accent" message={t('cards.templates.soldUnchanged')} />
      )}
      <TextField
        control={control}
        name="name"
        label={t('cards.field.name')}
        placeholder={t('cards.templates.namePlaceholder')}
      />
      <Row gap="md" align="flex-start">
        <Fill>
          <IntegerField control={control} name="stamps" label={t('cards.field.stamps')} />
        </Fill>
        <Fill>
          <MoneyField control={control} name="price" label={t('cards.field.price')} />
        </Fill>
      </Row>
      <IntegerField
        control={control}
        name="validDays"
        label={t('cards.templates.validDays')}
        hint={t('cards.templates.validDaysHint')}
      />
      <SectionHeading title={t('cards.templates.preview')} />
      <TemplatePreview control={control} />
    </FormScreen>
  );
}
