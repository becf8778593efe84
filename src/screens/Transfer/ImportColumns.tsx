import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IMPORT_FIELDS, type ImportColumn, type ImportOptions } from '../../../domain/api/imports';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchRow';
import { useDiscardConfirmation } from '../../components/form/useDiscardGuard';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';

interface Props {
  columns: ImportColumn[];
  hasHeader: boolean;
  onChange: (options: ImportOptions) => void;
}

function ColumnsSheet({ columns, hasHeader, onChange, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const { control, getValues, formState } = useForm({
    defaultValues: { hasHeader, fields: columns.map(({ field }) => field) },
  });
  const confirmDiscard = useDiscardConfirmation(formState.isDirty);
  const options = IMPORT_FIELDS.map((field) => ({
    value: field,
    label: t(`transfer.import.field.${field}`),
  }));

  function applyColumns() {
    onClose();
    if (formState.isDirty) onChange(getValues());
  }

  return (
    <Sheet
      title={t('transfer.import.columns.title')}
      onClose={() => confirmDiscard(onClose)}
      footer={<Button label={t('common.done')} onPress={applyColumns} />}
    >
      <SwitchField
        control={control}
        name="hasHeader"
        label={t('transfer.import.columns.hasHeader')}
      />
      {columns.map(({ heading, example }, index) =>
        example ? (
          <SelectField
            key={index}
            control={control}
            name={`fields.${index}`}
            label={heading}
            hint={t('transfer.import.columns.example', { value: example })}
            options={options}
          />
        ) : null,
      )}
    </Sheet>
  );
}

/** Names the columns that will not be imported, and opens the sheet that assigns them. */
export function ImportColumns({ columns, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const namedColumns = columns.map((column, index) => ({
    ...column,
    heading: column.heading || t('transfer.import.columns.unnamed', { number: index + 1 }),
  }));
  const unusedNames = namedColumns
    .filter(({ field, example }) => field === 'ignored' && example)
    .map(({ heading }) => heading);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={unusedNames.length > 0 ? 'warning' : 'file'}
          title={t('transfer.import.columns.title')}
          subtitle={
            unusedNames.length > 0
              ? t('transfer.import.columns.unused', { names: unusedNames.join(', ') })
              : t('transfer.import.columns.allUsed')
          }
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <ColumnsSheet {...sheetProps} columns={namedColumns} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
