export const onboarding = {
  progress: 'Step {{step, number}} of {{stepCount, number}}',
  skip: 'Skip',
  location: {
    title: 'Help security find you',
    message: 'If you ever press SOS, we send security your location. We never use it for anything else.',
    allow: 'Allow location',
  },
  notifications: {
    title: 'Know when it matters',
    message: 'Hear from security, and about statements, due dates, notices and your reports.',
    allow: 'Allow notifications',
  },
} as const;
