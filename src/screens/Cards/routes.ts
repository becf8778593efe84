import type { LocalDate } from '../../../domain/records';

export type CardsRoutes = {
  CardFeed: undefined;
  CardHolders: { templateId: string };
  CardRenewals: undefined;
  CardTemplateEditor: { templateId?: string };
  ExtendCards: { dayCount?: number; expiredSince?: LocalDate };
  LegacyCardEditor: { memberId: string };
  StampCard: { cardId: string };
};
