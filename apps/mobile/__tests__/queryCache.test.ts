import { serializeCache } from '@/services/queryCache';
import { getServerTimeMs, syncServerClock } from '@/services/serverClock';

test('the stored cache stays below Android’s value limit and keeps the main lists', () => {
  const buildQuery = (queryKey, dataUpdatedAt) => ({
    queryKey,
    state: { dataUpdatedAt, data: '渠'.repeat(200_000) },
  });
  const queries = [
    buildQuery(['district', 'sparkline', 'old'], 2),
    buildQuery(['district', 'sparkline', 'new'], 3),
    buildQuery(['district', 'station'], 1),
  ];
  const json = serializeCache({ timestamp: 0, buster: '', clientState: { queries, mutations: [{}] } });
  expect(Buffer.byteLength(json)).toBeLessThan(2_000_000);
  expect(JSON.parse(json).clientState).toMatchObject({
    queries: [{ queryKey: ['district', 'station'] }, { queryKey: ['district', 'sparkline', 'new'] }],
    mutations: [],
  });
});

test('the server clock corrects a wrong phone clock and ignores a slow response', () => {
  jest.useFakeTimers({ now: 1_000_000 });
  syncServerClock(4_600_000, 999_900);
  expect(getServerTimeMs()).toBe(4_600_000);
  syncServerClock(4_590_000, 989_000);
  expect(getServerTimeMs()).toBe(4_600_000);
  jest.useRealTimers();
});
