import { useTranslation } from 'react-i18next';
import type { Session } from '../../../../domain/records';
import { isTemplateSlot } from '../../../../domain/schedule/templateSchedule';
import { formatWeekday, getWeekday, toWallTime, type WallTime } from '../../../../domain/time';
import { useDialog } from '../../../components/DialogProvider';
import { useSubmitWrite } from '../../../hooks/useSubmitWrite';
import { useScheduleContext } from '../useScheduleContext';

/** Returns a function that offers to move a template with its series, so that Extend follows it. */
export function useTemplateMoveOffer() {
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  const submitWrite = useSubmitWrite();
  const { records, timeZone } = useScheduleContext();

  return async (sessionBeforeMove: Session, edits: Partial<WallTime>): Promise<void> => {
    const template = records.get('classTemplates', sessionBeforeMove.templateId);
    const previousStart = toWallTime(sessionBeforeMove.startsAt, timeZone);
    const start = { ...previousStart, ...edits };
    if (!template || !isTemplateSlot(template, previousStart) || isTemplateSlot(template, start))
      return;

    const payload = { weekday: getWeekday(start.date), startTime: start.time };
    const isAccepted = await askConfirmation({
      title: t('diary.moveTemplate.title'),
      message: t('diary.moveTemplate.message', {
        weekday: formatWeekday(payload.weekday, 'dddd'),
        time: start.time,
      }),
      confirmLabel: t('diary.moveTemplate.confirm'),
      cancelLabel: t('diary.moveTemplate.decline'),
    });
    if (isAccepted) submitWrite({ type: 'classTemplates.update', docId: template.id, payload });
  };
}
