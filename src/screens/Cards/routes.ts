export type CardsRoutes = {
  ExtendCards: { dayCount?: number };
  StampCard: { cardId: string };
};
