import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StampCard } from '../../../../domain/records';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { AdjustStampsSheet } from './AdjustStampsSheet';
import { ExpirySheet } from './ExpirySheet';
import { VoidCardSheet } from './VoidCardSheet';

export function CardCorrections({ card }: { card: StampCard }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'adjust' | 'expiry' | 'void' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isUnused = card.usedCount === 0;
  // Three labels need widths that follow their text; two share the row equally.
  const buttonProps = { variant: 'outline', fill: !isUnused, style: styles.button } as const;
  return (
    <>
      <Row wrap>
        <Button
          {...buttonProps}
          label={t('cards.adjust.title')}
          onPress={() => setOpenSheet('adjust')}
        />
        <Button
          {...buttonProps}
          label={t(card.expiresAt ? 'cards.extend.action' : 'cards.extend.setExpiry')}
          onPress={() => setOpenSheet('expiry')}
        />
        {isUnused && (
          <Button
            {...buttonProps}
            label={t(card.legacy ? 'cards.void.legacy' : 'cards.void.sale')}
            onPress={() => setOpenSheet('void')}
          />
        )}
      </Row>
      {openSheet === 'adjust' && <AdjustStampsSheet card={card} onClose={closeSheet} />}
      {openSheet === 'expiry' && <ExpirySheet card={card} onClose={closeSheet} />}
      {openSheet === 'void' && <VoidCardSheet card={card} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
