import { zodResolver } from '@hookform/resolvers/zod';
import difference from 'lodash/difference';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/DialogProvider';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { MenuButton, type MenuItem } from '../../components/MenuButton';
import { useSnackbar } from '../../components/SnackbarProvider';
import { createId } from '../../device/createId';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { useRecords } from '../../store/hooks';
import { ClassDetailsFields } from '../Diary/fields/ClassDetailsFields';
import { pickEditedFields } from '../Diary/fields/pickEditedFields';
import type { ScreenProps } from '../routes';
import { RegularsField } from './RegularsField';
import { getInitialValues, templateFormSchema, type TemplateFormValues } from './templateForm';
import { useFutureSessionsOffer } from './useFutureSessionsOffer';
import { WeeklySlotFields } from './WeeklySlotFields';

export function ClassTemplateEditorScreen({
  route: { params },
  navigation,
}: ScreenProps<'ClassTemplateEditor'>) {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const showSnackbar = useSnackbar();
  const { askConfirmation } = useDialog();
  const isNew = params.templateId === undefined;
  const [docId] = useState(() => params.templateId ?? createId());
  // Edits are measured against the values at opening, whatever syncs in the meantime.
  const [initialValues] = useState(useRecords((records) => getInitialValues(records, params)));
  const form = useForm({ resolver: zodResolver(templateFormSchema), defaultValues: initialValues });
  const { isDirty } = form.formState;
  const leaveScreen = useDiscardGuard(isDirty);
  const offerSessionUpdate = useFutureSessionsOffer(docId);

  function createTemplate({ regularIds, ...fields }: TemplateFormValues) {
    const payload = { ...fields, addRegularIds: regularIds };
    if (!submitWrite({ type: 'classTemplates.set', docId, payload })) return;
    leaveScreen();
    showSnackbar({
      message: t('templates.editor.saved'),
      action: {
        label: t('templates.schedule'),
        onPress: () => navigation.navigate('ScheduleTemplate', { templateId: docId }),
      },
    });
  }

  async function updateTemplate({ regularIds, ...fields }: TemplateFormValues) {
    if (!isDirty) return leaveScreen();
    const edits = pickEditedFields(initialValues, fields);
    if (!(await offerSessionUpdate(edits))) return;
    const payload = {
      ...edits,
      addRegularIds: difference(regularIds, initialValues.regularIds),
      removeRegularIds: difference(initialValues.regularIds, regularIds),
    };
    if (submitWrite({ type: 'classTemplates.update', docId, payload })) leaveScreen();
  }

  async function deleteTemplate() {
    const isConfirmed = await askConfirmation({
      title: t('templates.editor.deleteTitle', { title: initialValues.title }),
      message: t('templates.editor.deleteMessage'),
      confirmLabel: t('templates.editor.delete'),
      destructive: true,
    });
    if (isConfirmed && submitWrite({ type: 'classTemplates.delete', docId, payload: {} }))
      leaveScreen();
  }

  const menuItems: MenuItem[] = [
    {
      icon: 'copy',
      title: t('templates.editor.duplicate'),
      subtitle: t('templates.editor.duplicateHint'),
      onPress: () => navigation.replace('ClassTemplateEditor', { copyFromId: docId }),
    },
    {
      icon: 'delete',
      title: t('templates.editor.delete'),
      destructive: true,
      onPress: () => void deleteTemplate(),
    },
  ];

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(isNew ? 'templates.editor.newTitle' : 'templates.editor.editTitle')}
        actions={!isNew && <MenuButton title={initialValues.title} items={menuItems} />}
        onSave={form.handleSubmit(isNew ? createTemplate : updateTemplate)}
      >
        <TextField
          control={form.control}
          name="title"
          label={t('diary.field.title')}
          placeholder={t('templates.editor.titlePlaceholder')}
        />
        <WeeklySlotFields />
        <ClassDetailsFields />
        <RegularsField />
      </FormScreen>
    </FormProvider>
  );
}
