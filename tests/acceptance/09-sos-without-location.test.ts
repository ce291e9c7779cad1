import { screen } from '@testing-library/react-native';
import { arrangeResident, CALL_SECURITY, findStatus, listAlerts, triggerSos } from '../sos/sosScenario';

test('Acceptance check 9, SOS without location: the alert is sent and the security number shows', async () => {
  const { resident, security, phone } = await arrangeResident({ availability: 'denied' });

  await triggerSos(phone);

  expect(await findStatus('Alert sent')).toBeOnTheScreen();
  expect(screen.getByText(CALL_SECURITY)).toBeOnTheScreen();
  const [alert] = await listAlerts(resident);
  expect(alert).toMatchObject({ status: 'sent', lat: null, lng: null });
  expect(await security.countNotifications(alert.id)).toBe(1);
});
