import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getPricePerClass, type CardTerms } from '../../../../domain/cards/sales';
import { stampCardTemplateFieldsSchema } from '../../../../domain/schemas/stampCards';
import { getSaleExpiry } from '../../../../domain/stampCards';
import { joinDetails, useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useStudio } from '../../../hooks/useStudio';
import { CardFace } from '../face/CardFace';

export const DEFAULT_STAMP_COUNT = 10;

const FIELD_SCHEMAS = stampCardTemplateFieldsSchema.shape;

/** Draws the card as if it were sold now. A field that is not valid yet shows a default. */
export function TemplatePreview({ control }: { control: Control<CardTerms> }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { timeZone } = useStudio();
  const now = useNow();
  const values = useWatch({ control });
  const stamps = FIELD_SCHEMAS.stamps.safeParse(values.stamps).data ?? DEFAULT_STAMP_COUNT;
  const price = FIELD_SCHEMAS.price.safeParse(values.price).data;
  const validDays = FIELD_SCHEMAS.validDays.safeParse(values.validDays).data ?? null;
  const priceText =
    price === undefined
      ? undefined
      : joinDetails(
          formatMoney(price),
          t('cards.templates.perClass', {
            price: formatMoney(getPricePerClass({ price, stamps })),
          }),
        );
  return (
    <CardFace
      subtitle={priceText}
      card={{
        name: FIELD_SCHEMAS.name.safeParse(values.name).data ?? t('cards.title'),
        total: stamps,
        remaining: stamps,
        openingBalance: 0,
        usedCount: 0,
        expiresAt: getSaleExpiry(now, validDays, timeZone),
        voidedAt: null,
        legacy: false,
      }}
    />
  );
}
