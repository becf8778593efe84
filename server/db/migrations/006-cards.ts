// Pages through a template's holders without reading all of its cards.
export const CARDS_SQL = `
create index on stamp_cards (template_id, purchased_at, id);
`;
