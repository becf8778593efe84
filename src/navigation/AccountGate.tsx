import { CreateStudioScreen } from '../screens/Auth/CreateStudioScreen';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { ReminderScheduler } from '../screens/Settings/ReminderScheduler';
import { useAppSelector } from '../store/hooks';
import { StudioGate } from './StudioGate';

function AccountScreen() {
  const account = useAppSelector((state) => state.auth.credentials?.account);
  const isExpired = useAppSelector((state) => state.auth.isExpired);
  // The key discards all screen state when another user signs in.
  if (account?.membership)
    return <StudioGate key={`${account.userId}/${account.membership.studioId}`} />;
  if (!account || isExpired) return <SignInScreen initialEmail={account?.email} />;
  return <CreateStudioScreen email={account.email} />;
}

export function AccountGate() {
  return (
    <>
      <AccountScreen />
      <ReminderScheduler />
    </>
  );
}
