// Steps of a SIPp scenario in which SIPp is the trunk.

export const SIP_CREDENTIALS = { username: 'vakta', password: 'trunk-secret' };

function buildSdp(rtpPort) {
  const address = 'IN IP4 127.0.0.1';
  const session = ['v=0', `o=- 1 1 ${address}`, 's=-', `c=${address}`, 't=0 0'];
  return [...session, `m=audio ${rtpPort} RTP/AVP 0`, 'a=rtpmap:0 PCMU/8000'];
}

export function sendResponse(status, { rtpPort = 0, headers = ['[last_CSeq:]'] } = {}) {
  const lines = [
    `SIP/2.0 ${status}`,
    ...['Via', 'From', 'Call-ID'].map((name) => `[last_${name}:]`),
    '[last_To:];tag=trunk',
    'Contact: <sip:[local_ip]:[local_port]>',
    ...headers,
    ...(rtpPort ? ['Content-Type: application/sdp'] : []),
    'Content-Length: [len]',
    '',
    ...(rtpPort ? buildSdp(rtpPort) : []),
  ];
  return `<send><![CDATA[\n${lines.join('\n')}\n]]></send>`;
}

export function receiveRequest(method) {
  return `<recv request="${method}"/>`;
}

/** Challenges the INVITE and verifies its digest, then runs `steps`. */
export function buildScenario(steps) {
  const { username, password } = SIP_CREDENTIALS;
  const challenge = 'WWW-Authenticate: Digest realm="trunk", nonce="1", algorithm=MD5';
  return `<?xml version="1.0" encoding="ISO-8859-1" ?>
    <scenario name="trunk">
      ${receiveRequest('INVITE')}
      ${sendResponse('401 Unauthorized', { headers: ['[last_CSeq:]', challenge] })}
      ${receiveRequest('ACK')}
      <recv request="INVITE"><action>
        <verifyauth assign_to="isAuthorized" username="${username}" password="${password}"/>
      </action></recv>
      <nop condexec="isAuthorized" condexec_inverse="true">
        <action><error message="digest does not match"/></action>
      </nop>
      ${steps.join('\n')}
    </scenario>`;
}
