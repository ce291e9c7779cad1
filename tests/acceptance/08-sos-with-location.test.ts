import { screen } from '@testing-library/react-native';
import { findActiveSosAlert } from '../../server/dev/back-office/sos';
import { arrangeResident, findStatus, listAlerts, triggerSos } from '../sos/sosScenario';
import { pressTab } from '../support/actions';
import { backOffice } from '../support/database';

test('Acceptance check 8, SOS with location: an alert with coordinates reaches security and shows as sent', async () => {
  const { resident, security, phone } = await arrangeResident({ availability: 'granted' });
  await pressTab('SOS');

  await triggerSos(phone, 'SOS, alert estate security');

  expect(await findStatus('Alert sent')).toBeOnTheScreen();
  expect(screen.getByText('−26.0412, 28.0189 · within 8 m')).toBeOnTheScreen();
  const [alert] = await listAlerts(resident);
  expect(await security.countNotifications(alert.id)).toBe(1);
  expect(await findActiveSosAlert(backOffice, alert.id)).toMatchObject({ lat: -26.0412, lng: 28.0189, accuracy_m: 8 });
});
