import {
  listContactRecipients,
  listMemberRecipients,
} from '../../../mobile/src/screens/incident/details/recipients';

/** Each attempt is "channel status [purpose]", oldest first. */
function createIncident(attempts, hasPushToken = true) {
  return {
    members: [{ userId: 'recipient', name: 'Erik', hasPushToken }],
    acknowledgements: [],
    deliveries: attempts.map((attempt) => {
      const [channel, status, purpose = 'alarm'] = attempt.split(' ');
      return { channel, status, purpose, recipientId: 'recipient' };
    }),
  };
}

test.each([
  [[], false, 'push_off'],
  [[], true, 'not_notified'],
  [['push failed'], true, 'failed'],
  [['push failed', 'push queued'], true, 'queued'],
  [['push sent', 'push failed'], true, 'push_sent'],
  [['push failed', 'push sent resolved'], true, 'failed'],
])(
  'gives a member with attempts %j and hasPushToken %s the status %s',
  (attempts, hasPushToken, expected) => {
    expect(listMemberRecipients(createIncident(attempts, hasPushToken))[0].status).toBe(expected);
  },
);

test.each([
  [['sms sent', 'voice queued'], 'sent'],
  [['sms delivered', 'voice pending'], 'calling'],
  [['sms failed', 'voice no_answer'], 'no_answer'],
  [['sms sent', 'voice busy', 'voice answered repeat'], 'answered'],
  [['sms failed', 'sms delivered resolved'], 'failed'],
])('gives a contact with attempts %j the status %s', (attempts, expected) => {
  const [contact] = listContactRecipients(createIncident(attempts));
  expect(contact.status).toBe(expected);
  expect(contact.attempts).toHaveLength(attempts.length);
});
