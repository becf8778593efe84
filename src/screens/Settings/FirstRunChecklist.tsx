export function FirstRunChecklist() {
  return null;
}
