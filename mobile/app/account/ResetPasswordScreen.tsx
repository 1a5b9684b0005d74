import { api, RESET_CODE_MINUTES } from '@food/core';
import { useState, type ReactElement } from 'react';
import { AskForCode } from '@/components/account/AskForCode';
import { AskOperator } from '@/components/account/AskOperator';
import { BackToSignIn } from '@/components/account/BackToSignIn';
import { RedeemCode } from '@/components/account/RedeemCode';
import { LinkButton, Loaded, Skeleton } from '@/components/shared';
import { WelcomeFrame } from '@/components/welcome/WelcomeFrame';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useParams } from '@/lib/navigation';

export default function ResetPasswordScreen(): ReactElement {
  const service = useRead(api.getService, {});
  const [email, setEmail] = useState(useParams('ResetPassword').email);
  const [sent, setSent] = useState<'codeLead' | 'earlierLead' | null>(null);

  if (sent) {
    return (
      <WelcomeFrame
        title={t('account.reset.codeTitle')}
        lead={t(`account.reset.${sent}`, { email, minutes: RESET_CODE_MINUTES })}
      >
        <RedeemCode email={email} />
        <LinkButton
          label={t('account.reset.again')}
          onPress={() => setSent(null)}
          className="-my-2"
        />
        <BackToSignIn />
      </WelcomeFrame>
    );
  }

  const onSent = (address: string, fresh: boolean): void => {
    setEmail(address);
    setSent(fresh ? 'codeLead' : 'earlierLead');
  };
  const lead = service.data && (service.data.sendsMail ? 'askLead' : 'noMailLead');
  return (
    <WelcomeFrame title={t('account.reset.title')} lead={lead && t(`account.reset.${lead}`)}>
      <Loaded read={service} skeleton={<Skeleton className="h-36 rounded-control" />}>
        {({ sendsMail, contactEmail }) =>
          sendsMail ? (
            <AskForCode email={email} onSent={onSent} />
          ) : (
            <AskOperator contactEmail={contactEmail} />
          )
        }
      </Loaded>
      <BackToSignIn />
    </WelcomeFrame>
  );
}
