import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useRecords } from '../../../store/hooks';
import type { MemberFormControl } from './memberFormValues';

const COLLAPSED_ROW_COUNT = 6;

export function AssignedClassesField({ control }: { control: MemberFormControl }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'assignedTemplateIds' });
  const [initialIds] = useState(field.value);
  const [isExpanded, setIsExpanded] = useState(false);
  const templates = sortBy(
    useRecords((records) => records.list('classTemplates')),
    'title',
  );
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
            subtitle={template.startTime ?? undefined}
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
