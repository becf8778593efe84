import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GlowPanel } from '../../components/GlowPanel';
import { LoadStatus } from '../../components/LoadStatus';
import { Fill, Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeading } from '../../components/SectionHeading';
import { useSnackbar } from '../../components/SnackbarProvider';
import { Text } from '../../components/Text';
import type { Billing, Plan, PlanStatus } from '../../device/billing';
import { useServices } from '../../device/services';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { space } from '../../theme/tokens';

function PlanSummary({ plan }: { plan: Plan }) {
  return (
    <View>
      <Row>
        <Fill>
          <Text variant="heading">{plan.name}</Text>
        </Fill>
        <Text variant="label">{plan.priceLabel}</Text>
      </Row>
      <Text variant="caption">{plan.description}</Text>
    </View>
  );
}

function PlanChooser({ billing }: { billing: Billing }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { runAction, isRunning } = useAsyncAction();
  const [status, setStatus] = useState<PlanStatus | 'loading' | 'failed'>('loading');

  const loadStatus = useCallback(() => {
    billing.getPlan().then(setStatus, () => setStatus('failed'));
  }, [billing]);
  useEffect(loadStatus, [loadStatus]);

  const changePlan = (requestChange: () => Promise<PlanStatus>) =>
    runAction(async () => {
      const changed = await requestChange();
      setStatus(changed);
      showSnackbar({ message: t('settings.plan.changed', { name: changed.currentPlan.name }) });
    });

  if (typeof status === 'string') return <LoadStatus status={status} retry={loadStatus} />;
  return (
    <ScrollContent>
      <SectionHeading title={t('settings.plan.current')} />
      <GlowPanel testID="current-plan">
        <PlanSummary plan={status.currentPlan} />
      </GlowPanel>
      {status.availablePlans.length > 0 && <SectionHeading title={t('settings.plan.others')} />}
      {status.availablePlans.map((plan) => (
        <Card key={plan.id} style={styles.plan}>
          <PlanSummary plan={plan} />
          <Button
            variant="tonal"
            label={t('settings.plan.choose', { name: plan.name })}
            disabled={isRunning}
            onPress={() => changePlan(() => billing.purchase(plan.id))}
          />
        </Card>
      ))}
      <Button
        variant="text"
        label={t('settings.plan.restore')}
        disabled={isRunning}
        onPress={() => changePlan(() => billing.restore())}
      />
    </ScrollContent>
  );
}

export function PlanScreen() {
  const { t } = useTranslation();
  const { billing } = useServices();
  return (
    <Screen title={t('settings.plan.title')}>{billing && <PlanChooser billing={billing} />}</Screen>
  );
}

const styles = StyleSheet.create({
  plan: { gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.lg },
});
