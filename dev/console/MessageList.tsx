import clsx from 'clsx';
import type { PushRecipient, SentMessage } from '../controlApi';
import { useControlList, type SendAction } from './controlClient';

const VISIBLE_MESSAGE_COUNT = 60;
const CHANNEL_LABELS = { push: 'Push', sms: 'SMS', voice: 'Call', email: 'Email' };

export function MessageList({ sendAction }: { sendAction: SendAction }) {
  const messages = useControlList<SentMessage>('/messages');
  const pushRecipients = useControlList<PushRecipient>('/push-recipients');

  function resendPush({ recipient, text, data, pushChannel }: SentMessage): void {
    const [title, ...bodyLines] = text.split('\n');
    sendAction('/pushes', {
      token: recipient,
      title,
      body: bodyLines.join('\n'),
      data,
      channel: pushChannel,
    });
  }

  const rows = messages.map((message, index) => (
    <li key={index}>
      <div className="row">
        <span
          className={clsx('pill', {
            success: message.channel === 'sms',
            warning: message.channel === 'voice',
            error: message.pushChannel === 'alarm',
          })}
        >
          {CHANNEL_LABELS[message.channel]}
        </span>
        <strong>
          {pushRecipients.find(({ token }) => token === message.recipient)?.name ??
            message.recipient}
        </strong>
        <small>{new Date(message.sentAt).toLocaleTimeString()}</small>
        {message.channel === 'push' && <button onClick={() => resendPush(message)}>Resend</button>}
      </div>
      {message.text}
    </li>
  ));

  return (
    <section aria-label="Sent messages">
      <h2>Sent messages</h2>
      {rows.length === 0 ? (
        <small>Pushes, SMS, calls and email appear here, newest first.</small>
      ) : (
        <ol tabIndex={0}>{rows.slice(-VISIBLE_MESSAGE_COUNT).reverse()}</ol>
      )}
    </section>
  );
}
