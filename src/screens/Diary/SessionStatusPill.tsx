import { useTranslation } from 'react-i18next';
import type { SessionStatus } from '../../../domain/records';
import { Pill } from '../../components/Pill';

const APPEARANCES = {
  live: { tone: 'accent' },
  closed: { tone: 'neutral', icon: 'lock' },
  cancelled: { tone: 'due', icon: 'calendarCancel' },
} as const;

/** Renders nothing for a scheduled session, which is the usual case. */
export function SessionStatusPill({ status }: { status: SessionStatus }) {
  const { t } = useTranslation();
  if (status === 'scheduled') return null;
  return <Pill label={t(`diary.status.${status}`)} {...APPEARANCES[status]} />;
}
