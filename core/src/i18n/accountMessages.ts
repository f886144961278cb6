import type { Role } from '../permissions';
import type { Language } from '../schemas/accounts';
import { getTranslator } from './translator';

/** An SMS carries `text` alone. */
interface AccountMessage {
  subject: string;
  text: string;
}

export function renderCodeMessage(
  purpose: 'sign_in' | 'verification' | 'password_reset',
  { code, validityMinutes }: { code: string; validityMinutes: number },
  language: Language,
): AccountMessage {
  const t = getTranslator(language);
  const subject = t(`messages.codeSubjects.${purpose}`);
  return { subject, text: t('messages.code', { subject, code, validityMinutes }) };
}

export function renderInvitationMessage(
  invitation: { inviterName: string; systemName: string; role: Role; address: string },
  language: Language,
): AccountMessage {
  const t = getTranslator(language);
  const { inviterName: actor, systemName: site, role, address } = invitation;
  const steps = t('messages.invitationSteps', { role: t(`names.roles.${role}`), address });
  return {
    subject: t('messages.title', { subject: t('messages.invitationTitle'), site }),
    text: `${t('messages.invitation', { actor, site })} ${steps}`,
  };
}
