import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getTemplateUsage } from '../../../../domain/cards/status';
import type { Instant, StampCardTemplate } from '../../../../domain/records';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { Fill, Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { useRecords } from '../../../store/hooks';
import { MIN_TOUCH_SIZE, space } from '../../../theme/tokens';
import { useCardText } from '../useCardText';

export function TemplateCard({ template, now }: { template: StampCardTemplate; now: Instant }) {
  const { id: templateId, name } = template;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortMoney } = useFormat();
  const { describeTerms } = useCardText();
  const usage = useRecords(
    useCallback((records) => getTemplateUsage(records, templateId, now), [templateId, now]),
  );
  return (
    <Card testID="card-template" style={styles.card}>
      <Touchable
        accessibilityHint={t('cards.templates.edit')}
        onPress={() => navigation.navigate('CardTemplateEditor', { templateId })}
      >
        <Row gap="md" style={styles.terms}>
          <Fill>
            <Text variant="subheading">{name}</Text>
            <Text variant="caption">{describeTerms(template)}</Text>
          </Fill>
          <Text variant="heading">{formatShortMoney(template.price)}</Text>
        </Row>
      </Touchable>
      <Row gap="md">
        <Pill
          tone={usage.inUseCount > 0 ? 'accent' : 'neutral'}
          label={t('cards.templates.inUse', { count: usage.inUseCount })}
        />
        <Fill>
          <Text variant="caption" color="muted">
            {t('cards.templates.sold', { count: template.soldCount })}
          </Text>
          <Text variant="caption" color="muted">
            {t('cards.templates.outstanding', { count: usage.outstandingStampCount })}
          </Text>
        </Fill>
        <Button
          variant="text"
          label={t('cards.holders.title')}
          aria-label={t('cards.holders.open', { name })}
          onPress={() => navigation.navigate('CardHolders', { templateId })}
          style={styles.holdersButton}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.sm, gap: space.xs },
  terms: { minHeight: MIN_TOUCH_SIZE },
  holdersButton: { marginHorizontal: -space.sm },
});
