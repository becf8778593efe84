export type CardsRoutes = {
  StampCard: { cardId: string };
};
