export const components = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  notNow: 'Not now',
  retry: 'Try again',
  loading: 'Loading…',
  loadFailed: 'Could not load this',
  showCharacters: 'Show characters',
  hideCharacters: 'Hide characters',
  secondsLeft_one: '{{count}} second left',
  secondsLeft_other: '{{count}} seconds left',
} as const;
