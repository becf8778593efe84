import { CreateStudioScreen } from '../screens/Auth/CreateStudioScreen';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { useAppSelector } from '../store/hooks';
import { StudioGate } from './StudioGate';

export function AccountGate() {
  const account = useAppSelector((state) => state.auth.credentials?.account);
  if (!account) return <SignInScreen />;
  if (!account.membership) return <CreateStudioScreen email={account.email} />;
  // The key discards all screen state when another user signs in.
  return <StudioGate key={`${account.userId}/${account.membership.studioId}`} />;
}
