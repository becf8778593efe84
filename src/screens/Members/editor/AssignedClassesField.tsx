import xor from 'lodash/xor';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sortTemplates } from '../../../../domain/schedule/templateSchedule';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useRecords } from '../../../store/hooks';
import { describeTemplate } from '../../Templates/describeTemplate';
import type { MemberFormControl } from './memberFormValues';

/** Keeps the form quick to open in a studio with very many templates. */
const COLLAPSED_ROW_COUNT = 15;

export function AssignedClassesField({ control }: { control: MemberFormControl }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'assignedTemplateIds' });
  const [initialIds] = useState(field.value);
  const [isExpanded, setIsExpanded] = useState(false);
  const templates = sortTemplates(useRecords((records) => records.list('classTemplates')));
  if (templates.length === 0) return <Text variant="caption">{t('members.editor.noClasses')}</Text>;

  const visibleTemplates = templates.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || initialIds.includes(id),
  );
  return (
    <>
      <Text variant="caption">{t('members.editor.classesHint')}</Text>
      <RowGroup>
        {visibleTemplates.map((template) => (
          <ListRow
            key={template.id}
            title={template.title}
            subtitle={describeTemplate(template, t)}
            checked={field.value.includes(template.id)}
            onPress={() => field.onChange(xor(field.value, [template.id]).sort())}
          />
        ))}
        {visibleTemplates.length < templates.length && (
          <Button
            variant="text"
            label={t('members.editor.showAllClasses', { count: templates.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}
