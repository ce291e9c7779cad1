import { waitFor } from '@testing-library/react-native';
import { createResident } from '../server/tests/support/fixtures';
import { signInToHome } from './support/actions';
import { backOffice } from './support/database';
import { createPhone } from './support/phone';

const HOME_REQUESTS = [/^GET .*\/account$/, /^GET \/issues\?/, /^GET .*\/notices/, /^GET \/sos\/latest/];

it("sends Home's requests in parallel when nothing is cached", async () => {
  const phone = await createPhone();
  HOME_REQUESTS.forEach((pattern) => phone.network.injectFault(pattern, 'hang'));

  await signInToHome(await createResident(backOffice), { phone });

  await waitFor(
    () => expect(HOME_REQUESTS.filter((pattern) => phone.network.countRequests(pattern) === 0)).toEqual([]),
    {
      // Below the request timeout, after which requests sent one by one would arrive too.
      timeout: 10_000,
    },
  );
});
