import AsyncStorage from '@react-native-async-storage/async-storage';
import { createResponseCache, MAX_ENTRY_BYTES } from './responseCache';

function createResponse(cacheKey: string, data = 'data') {
  return { cacheKey, endpointName: 'getAccount', args: 'property', data, fetchedAt: 1 };
}

async function loadCacheKeys(residentId: string) {
  return (await createResponseCache().load(residentId)).map(({ cacheKey }) => cacheKey);
}

it("loads only the given resident's responses", async () => {
  const cache = createResponseCache();
  await cache.save('x', createResponse('a'));
  await cache.save('y', createResponse('b'));

  expect(await loadCacheKeys('x')).toEqual(['a']);
});

it('evicts the least recently saved response above 3 MB', async () => {
  const cache = createResponseCache();

  for (const cacheKey of ['a', 'b', 'c', 'a', 'd'])
    await cache.save('x', createResponse(cacheKey, 'é'.repeat(450_000)));

  expect((await loadCacheKeys('x')).sort()).toEqual(['a', 'c', 'd']);
});

it('does not store a response above the entry limit', async () => {
  await createResponseCache().save('x', createResponse('a', 'x'.repeat(MAX_ENTRY_BYTES)));

  expect(await loadCacheKeys('x')).toEqual([]);
});

it('drops a corrupt entry and keeps the rest', async () => {
  await createResponseCache().save('x', createResponse('a'));
  await AsyncStorage.setItem('residents/x/cache/b', '{"version":1,"val');

  expect(await loadCacheKeys('x')).toEqual(['a']);
  expect(await AsyncStorage.getAllKeys()).toEqual(['residents/x/cache/a']);
});
