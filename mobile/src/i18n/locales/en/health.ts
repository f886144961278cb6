export const health = {
  metrics: {
    battery: {
      label: 'Battery',
      title: 'Battery',
      warning: 'Low',
      normalAdvice:
        'The panel’s battery keeps the alarm running during a power cut. You get a notification if any battery falls below {{limit}}.',
      warningAdvice:
        'The panel may not last through a power cut. Check that it is plugged in, and replace its battery if it has not charged within a day.',
      deviceAdvice: 'Replace the battery in: {{names}}.',
    },
    signal: {
      label: 'Signal',
      title: 'Signal strength',
      warning: 'Weak',
      normalAdvice: 'The panel’s connection is good. A signal of {{limit}} or more is enough.',
      warningAdvice:
        'A weak signal can delay alarms. Move the panel higher up, away from metal and thick walls.',
      deviceAdvice: 'Move closer to the panel (a camera closer to the router): {{names}}.',
    },
    temperature: {
      label: 'Indoors',
      title: 'Indoor temperature',
      warning: 'Frost risk',
      normalAdvice: 'No risk of frost. You get a notification if a reading falls below {{limit}}.',
      warningAdvice: 'Pipes can freeze. Check the heating, and that doors and windows are shut.',
      deviceAdvice: 'Pipes can freeze. Check the heating near: {{names}}.',
    },
    mains: {
      label: 'Mains',
      title: 'Mains power',
      warning: 'Mains',
      normalAdvice:
        'The panel has mains power. In a power cut it switches to its battery and notifies you.',
      warningAdvice: 'The panel is running on its battery. Check its plug and the fuse box.',
    },
  },
  unknownAdvice: 'The panel has not reported this value. Some panels do not measure it.',
  lastKnownAdvice: 'These values may have changed. They update when the connection is back.',
  mainsOn: 'On',
  mainsOff: 'Off',
  spokenSignal: '{{level}} of {{max}} bars',
  unknown: 'No reading',
  devices: 'Devices, lowest first',
  chart: {
    period: 'Period',
    ranges: {
      '24h': '24 hours',
      '7d': '7 days',
      '30d': '30 days',
    },
    label: 'Chart for {{range}}: {{summary}}',
    extremes: 'Lowest {{min}}, highest {{max}}',
    noPowerCuts: 'No power cut recorded',
    lastPowerCut: 'Latest power cut around {{time}}',
    threshold: 'Warning below {{limit}}',
    siteTime: 'Local time in {{city}}',
    empty: 'No readings in this period. The chart fills in as the panel reports.',
  },
  attention: {
    title_one: '{{count}} thing needs attention',
    title_other: '{{count}} things need attention',
    weakSignal: 'Weak signal',
  },
} as const;
