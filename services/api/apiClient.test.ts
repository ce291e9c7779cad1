import { FakeTokenStorage } from '@/dev/stand-ins/FakeTokenStorage';
import { createApiClient } from './apiClient';

it('rejects a response that arrives after its session has ended', async () => {
  const tokenStorage = new FakeTokenStorage();
  const apiClient = createApiClient({ baseUrl: process.env.TEST_API_URL as string, tokenStorage, onSessionEnd() {} });
  await apiClient.saveTokens({ accessToken: 'access', refreshToken: 'refresh' });
  const response = apiClient.request({ url: '/health' });

  await apiClient.clearTokens();

  await expect(response).rejects.toMatchObject({ failure: { code: 'invalid_token' } });
});
