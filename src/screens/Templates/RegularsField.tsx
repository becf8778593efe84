import xor from 'lodash/xor';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listMembersByName } from '../../../domain/checkIn/roster';
import { getFullName } from '../../../domain/members';
import { FieldButton } from '../../components/form/FieldButton';
import { useRecords } from '../../store/hooks';
import { RegularsSheet } from './RegularsSheet';
import type { TemplateFormValues } from './templateForm';

export function RegularsField() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController<TemplateFormValues, 'regularIds'>({
    name: 'regularIds',
  });
  const regularIds = field.value;
  const names = useRecords((records) => listMembersByName(records, regularIds).map(getFullName));
  return (
    <>
      <FieldButton
        icon="members"
        label={t('templates.regulars.label')}
        valueText={t('templates.regulars.count', { count: names.length })}
        hint={names.join(', ') || t('templates.regulars.hint')}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RegularsSheet
          selectedIds={regularIds}
          onToggle={(memberId) => field.onChange(xor(regularIds, [memberId]))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
