import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { pickClassDetails } from '../../../../domain/schedule/templateSchedule';
import { SelectField } from '../../../components/form/SelectField';
import { describeTemplate } from '../../Templates/describeTemplate';
import { useClassTemplates } from '../../Templates/useClassTemplates';
import type { SessionFormValues } from './sessionForm';

/** Fills the form from a class template. The date stays as it is. */
export function TemplateField() {
  const { t } = useTranslation();
  const { control, getValues, reset } = useFormContext<SessionFormValues>();
  const templates = useClassTemplates();
  if (templates.length === 0) return null;

  function applyTemplate(templateId: string | null) {
    const template = templates.find(({ id }) => id === templateId);
    if (!template) return;
    const values = getValues();
    reset(
      { ...values, ...pickClassDetails(template), time: template.startTime ?? values.time },
      { keepDefaultValues: true },
    );
  }

  const options = templates.map((template) => ({
    value: template.id,
    label: template.title,
    detail: describeTemplate(template, t),
  }));
  return (
    <SelectField
      control={control}
      name="templateId"
      label={t('diary.editor.template')}
      options={[{ value: null, label: t('diary.editor.noTemplate') }, ...options]}
      onSelect={applyTemplate}
    />
  );
}
