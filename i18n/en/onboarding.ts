export const onboarding = {
  progress: 'Step {{step, number}} of {{stepCount, number}}',
  skip: 'Skip',
  location: {
    title: 'Help security find you',
    message: 'If you ever press SOS, we send security your location. Gatehouse never uses it for anything else.',
    allow: 'Allow location',
  },
  notifications: {
    title: 'Know when it matters',
    message: 'Hear when security responds, a statement or notice arrives, a levy is due or a repair moves along.',
    allow: 'Allow notifications',
  },
} as const;
