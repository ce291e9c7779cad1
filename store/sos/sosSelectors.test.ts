import { isCallMainAction, type SosStatus } from './sosSelectors';

const SENT_STATUS: SosStatus = {
  phase: 'sent',
  propertyId: 'property-1',
  fix: { lat: -26, lng: 28, locatedAt: '2027-01-10T19:14:00Z' },
};

describe('isCallMainAction', () => {
  test.each<[string, Partial<SosStatus>]>([
    ['the server is unreachable', { isUnreachable: true }],
    ['there is no location', { fix: undefined }],
    ['the acknowledgement is overdue', { isAcknowledgementOverdue: true }],
  ])('is true when %s', (_condition, overrides) => {
    expect(isCallMainAction({ ...SENT_STATUS, ...overrides })).toBe(true);
  });

  test('is false for an alert that was just sent with a location', () => {
    expect(isCallMainAction(SENT_STATUS)).toBe(false);
  });

  test('is false for a closed alert', () => {
    expect(isCallMainAction({ ...SENT_STATUS, phase: 'resolved', fix: undefined })).toBe(false);
  });
});
