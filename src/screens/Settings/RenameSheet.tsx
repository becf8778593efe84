import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { staffRenameSchema } from '../../../domain/api/team';
import type { StaffMember } from '../../../domain/records';
import { Button } from '../../components/Button';
import { useDiscardConfirmation } from '../../components/form/useDiscardGuard';
import { Sheet } from '../../components/Sheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { StaffNameField } from './StaffNameField';
import { renameStaff } from './teamCommands';

export function RenameSheet({ staff, onClose }: { staff: StaffMember; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(staffRenameSchema),
    defaultValues: { name: staff.name ?? '' },
  });
  const confirmDiscard = useDiscardConfirmation(formState.isDirty);

  const saveName = handleSubmit(async ({ name }) => {
    await dispatch(renameStaff(staff.id, name));
    onClose();
  });

  return (
    <Sheet
      title={t('settings.team.rename')}
      subtitle={staff.email ?? undefined}
      onClose={() => confirmDiscard(onClose)}
      footer={
        <Button label={t('common.save')} loading={isRunning} onPress={() => runAction(saveName)} />
      }
    >
      <StaffNameField control={control} name="name" autoFocus />
    </Sheet>
  );
}
