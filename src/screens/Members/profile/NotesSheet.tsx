import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getFullName } from '../../../../domain/members';
import type { Member } from '../../../../domain/records';
import { memberFieldsSchema } from '../../../../domain/schemas/member';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { useDiscardConfirmation } from '../../../components/form/useDiscardGuard';
import { Sheet } from '../../../components/Sheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSubmitWrite } from '../../../hooks/useSubmitWrite';

const notesSchema = memberFieldsSchema.pick({ notes: true });

export function NotesSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const { runAction } = useAsyncAction();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(notesSchema),
    defaultValues: { notes: member.notes },
  });
  const confirmDiscard = useDiscardConfirmation(isDirty);

  const saveNotes = handleSubmit((payload) => {
    if (!isDirty || submitWrite({ type: 'members.update', docId: member.id, payload })) onClose();
  });

  return (
    <Sheet
      title={getFullName(member)}
      onClose={() => confirmDiscard(onClose)}
      footer={<Button label={t('common.save')} onPress={() => runAction(saveNotes)} />}
    >
      <TextField
        control={control}
        name="notes"
        label={t('members.notes.label')}
        hint={t('members.notes.hint')}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
