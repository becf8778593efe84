import { useState, type ReactNode } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

interface Props {
  initialEmail?: string;
  /** Shown above the e-mail field until a code is sent. */
  introduction?: ReactNode;
}

export function SignInForm({ initialEmail = '', introduction }: Props) {
  const [{ email, isCodeSent }, setStep] = useState({ email: initialEmail, isCodeSent: false });
  if (isCodeSent)
    return <CodeStep email={email} onBack={() => setStep({ email, isCodeSent: false })} />;
  return (
    <>
      {introduction}
      <EmailStep
        initialEmail={email}
        onSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
      />
    </>
  );
}
