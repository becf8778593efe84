import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeading } from '../../components/SectionHeading';
import { RowSpinner } from '../Settings/RowSpinner';
import { useExport } from './useExport';

const EXPORT_ICONS = {
  members: 'members',
  payments: 'receipt',
  attendance: 'calendarCheck',
  cards: 'stampCard',
  studio: 'storefront',
} as const;
const CSV_KINDS = ['members', 'payments', 'attendance', 'cards'] as const;

type ExportKind = keyof typeof EXPORT_ICONS;

export function ExportDataScreen() {
  const { t } = useTranslation();
  const { isExporting, shareExport } = useExport();
  const [selectedKind, setSelectedKind] = useState<ExportKind>();

  function startExport(kind: ExportKind) {
    setSelectedKind(kind);
    shareExport({ kind });
  }

  const renderRow = (kind: ExportKind) => (
    <ListRow
      key={kind}
      icon={EXPORT_ICONS[kind]}
      title={t(`transfer.export.${kind}.title`)}
      subtitle={t(`transfer.export.${kind}.detail`)}
      trailing={
        isExporting && kind === selectedKind ? (
          <RowSpinner />
        ) : (
          <Icon name="share" size={20} color="muted" />
        )
      }
      disabled={isExporting}
      onPress={() => startExport(kind)}
    />
  );

  return (
    <Screen title={t('transfer.export.title')}>
      <ScrollContent>
        <Notice tone="accent" icon="privacy" message={t('transfer.export.intro')} />
        <SectionHeading title={t('transfer.export.spreadsheets')} />
        <RowGroup>{CSV_KINDS.map(renderRow)}</RowGroup>
        <SectionHeading title={t('transfer.export.everything')} />
        <RowGroup>{renderRow('studio')}</RowGroup>
      </ScrollContent>
    </Screen>
  );
}
