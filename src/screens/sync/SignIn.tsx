import { useState } from 'react';
import { useEnterSession, useSession } from '@/hooks/useAccount';
import type { Session } from '@contract/wire';
import { CodeForm } from './CodeForm';
import { EmailForm, type SentCode } from './EmailForm';
import { HandoverChoice } from './HandoverChoice';

export function SignIn() {
  const { account } = useSession();
  const enterSession = useEnterSession();
  const [sent, setSent] = useState<SentCode | null>(null);
  const [ofAnotherAccount, setOfAnotherAccount] = useState<Session | null>(null);

  async function enter(session: Session) {
    if (account && account.id !== session.account.id) setOfAnotherAccount(session);
    else await enterSession({ session, handover: 'copy' });
  }

  if (account && ofAnotherAccount) return <HandoverChoice previous={account.email} session={ofAnotherAccount} />;
  if (sent) return <CodeForm sent={sent} onVerified={enter} onStartOver={() => setSent(null)} />;
  return <EmailForm onSent={setSent} />;
}
