export function MemberCards(_props: { memberId: string }) {
  return null;
}
