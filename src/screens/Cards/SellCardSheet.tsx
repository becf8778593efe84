export function SellCardSheet(_props: {
  memberId: string;
  sessionId?: string;
  onClose: () => void;
}) {
  return null;
}
