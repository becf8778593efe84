import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import type { DateTimePickerProps } from '../../src/device/services';
import { useTheme } from '../../src/theme/ThemeProvider';
import { fonts, radius, space } from '../../src/theme/tokens';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [pickedValue, setPickedValue] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        defaultValue={value}
        onChange={(event) => setPickedValue(event.target.value)}
        style={{
          padding: space.md,
          border: `1px solid ${colors.muted}`,
          borderRadius: radius.control,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `18px ${fonts.body}`,
        }}
      />
      <Button
        label={t('common.done')}
        disabled={pickedValue === ''}
        onPress={() => onConfirm(pickedValue)}
      />
    </Sheet>
  );
}
