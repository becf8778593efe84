export type CardsRoutes = {
  CardFeed: undefined;
  CardHolders: { templateId: string };
  CardRenewals: undefined;
  CardTemplateEditor: { templateId?: string };
  ExtendCards: { dayCount?: number };
  LegacyCardEditor: { memberId: string };
  StampCard: { cardId: string };
};
