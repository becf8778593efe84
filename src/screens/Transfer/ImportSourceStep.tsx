import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { FormContent } from '../../components/form/FormContent';
import { OutlinedInput } from '../../components/form/OutlinedInput';
import { GlowPanel } from '../../components/GlowPanel';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { ProgressCard } from './ProgressCard';
import type { ImportFlow } from './useImport';

interface Props {
  flow: ImportFlow;
  pastedText: string;
  onChangePastedText: (text: string) => void;
}

export function ImportSourceStep({ flow, pastedText, onChangePastedText }: Props) {
  const { t } = useTranslation();
  const previewPastedText = () =>
    flow.previewInput({
      name: t('transfer.import.pastedName'),
      bytes: new TextEncoder().encode(pastedText),
      options: {},
    });

  return (
    <Screen
      title={t('transfer.import.title')}
      footer={
        pastedText.trim() !== '' && (
          <Button
            fill
            label={t('transfer.import.preview')}
            loading={flow.isReading}
            onPress={previewPastedText}
          />
        )
      }
    >
      <FormContent>
        <GlowPanel>
          <Text role="heading" variant="heading">
            {t('transfer.import.intro.title')}
          </Text>
          <Text color="secondary">{t('transfer.import.intro.message')}</Text>
          <Button
            icon="upload"
            label={t('transfer.import.chooseFile')}
            disabled={flow.isReading}
            onPress={flow.chooseFile}
          />
          <Text variant="caption">{t('transfer.import.intro.limits')}</Text>
        </GlowPanel>
        {flow.isReading && <ProgressCard title={t('transfer.import.reading')} />}
        <SectionHeading title={t('transfer.import.pasteHeading')} />
        <OutlinedInput
          label={t('transfer.import.pasteLabel')}
          hint={t('transfer.import.pasteHint')}
          placeholder={t('transfer.import.pastePlaceholder')}
          value={pastedText}
          onChangeText={onChangePastedText}
          multiline
          autoCorrect={false}
          autoCapitalize="none"
          style={styles.pasteField}
        />
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pasteField: { height: 160 },
});
