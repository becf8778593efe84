export function SettleDuesSheet(_props: { memberId: string; onClose: () => void }) {
  return null;
}
