import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listCardOffers } from '../../../domain/cards/sales';
import { Sheet } from '../../components/Sheet';
import { useStudio } from '../../hooks/useStudio';
import { useRecords } from '../../store/hooks';
import { SaleSheet, type SaleProps } from './sale/SaleSheet';
import { NoTemplates } from './templates/NoTemplates';

export function SellCardSheet(props: SaleProps) {
  const { memberId, onClose } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useStudio();
  const currentOffers = useRecords((records) => listCardOffers(records, memberId, timeZone));
  // Fixed when the sheet opens, so that a sync cannot change the terms during a sale.
  const [offers] = useState(currentOffers);
  const [defaultOffer] = offers;
  if (defaultOffer) return <SaleSheet {...props} offers={offers} defaultOffer={defaultOffer} />;

  function openTemplateEditor(): void {
    onClose();
    navigation.navigate('CardTemplateEditor', {});
  }

  return (
    <Sheet title={t('cards.sell.title')} onClose={onClose}>
      <NoTemplates onCreate={openTemplateEditor} />
    </Sheet>
  );
}
