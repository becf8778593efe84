export function CardTemplateList() {
  return null;
}
