import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getFullName } from '../../../../domain/members';
import type { Member } from '../../../../domain/records';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { SectionHeading } from '../../../components/SectionHeading';
import { createId } from '../../../device/createId';
import { useSubmitWrite } from '../../../hooks/useSubmitWrite';
import { AssignedClassesField } from './AssignedClassesField';
import { DuplicateNotice } from './DuplicateNotice';
import { getFormValues, memberFormSchema, type MemberFormValues } from './memberFormValues';

// The fields describe someone else, so the phone must not offer its owner's details.
const UNASSISTED_INPUT = { autoComplete: 'off', autoCorrect: false } as const;

/** Edits `member`, or adds a new one if it is undefined. */
export function MemberForm({ member }: { member: Member | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const submitWrite = useSubmitWrite();
  const [memberId] = useState(() => member?.id ?? createId());
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useForm({
    resolver: zodResolver(memberFormSchema),
    defaultValues: getFormValues(member),
  });
  const leaveScreen = useDiscardGuard(isDirty);

  function addMember(payload: MemberFormValues) {
    if (!submitWrite({ type: 'members.set', docId: memberId, payload })) return;
    leaveScreen(() => navigation.dispatch(StackActions.replace('MemberProfile', { memberId })));
  }

  function updateMember(values: MemberFormValues) {
    const payload = pick(values, Object.keys(dirtyFields));
    if (!isDirty || submitWrite({ type: 'members.update', docId: memberId, payload }))
      leaveScreen();
  }

  return (
    <FormScreen
      title={t(member ? 'members.editor.editTitle' : 'members.editor.addTitle')}
      subtitle={member && getFullName(member)}
      onSave={handleSubmit(member ? updateMember : addMember)}
    >
      <SectionHeading title={t('members.editor.nameHeading')} />
      <TextField
        control={control}
        name="firstName"
        label={t('members.editor.firstName')}
        autoCapitalize="words"
        {...UNASSISTED_INPUT}
      />
      <TextField
        control={control}
        name="lastName"
        label={t('members.editor.lastName')}
        hint={t('members.editor.nameHint')}
        autoCapitalize="words"
        {...UNASSISTED_INPUT}
      />
      {!member && <DuplicateNotice control={control} fields={['name']} newMemberId={memberId} />}

      <SectionHeading title={t('members.editor.contactHeading')} />
      <TextField
        control={control}
        name="phone"
        label={t('members.editor.phone')}
        keyboardType="phone-pad"
        {...UNASSISTED_INPUT}
      />
      <TextField
        control={control}
        name="email"
        label={t('members.editor.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        {...UNASSISTED_INPUT}
      />
      {!member && (
        <DuplicateNotice control={control} fields={['phone', 'email']} newMemberId={memberId} />
      )}
      <TextField
        control={control}
        name="notes"
        label={t('members.notes.label')}
        hint={t('members.notes.hint')}
        multiline
      />

      <SectionHeading title={t('members.editor.classesHeading')} />
      <AssignedClassesField control={control} />
    </FormScreen>
  );
}
