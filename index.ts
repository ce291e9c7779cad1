import { registerApp } from '@/app/registerApp';
import { parseApiUrl } from '@/services/api/apiUrl';
import { createPhoneServices } from '@/services/device/createPhoneServices';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

registerApp({ apiUrl, device: createPhoneServices(apiUrl) });
