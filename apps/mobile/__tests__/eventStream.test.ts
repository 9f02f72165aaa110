import { setApiUrl } from '@/services/apiClient';
import { openEventStream } from '@/services/eventStream';

let requests;

class FakeRequest {
  static LOADING = 3;
  static DONE = 4;
  open = jest.fn();
  setRequestHeader = jest.fn();
  abort = jest.fn();
  send = () => requests.push(this);
}

beforeEach(() => {
  requests = [];
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  globalThis.XMLHttpRequest = FakeRequest;
  setApiUrl('https://headgate.example.org');
});

afterEach(() => jest.useRealTimers());

test('closing aborts the request without a timer, which Android does not run in the background', async () => {
  const closeStream = openEventStream('district', jest.fn());
  jest.advanceTimersByTime(0);
  closeStream();
  await Promise.resolve();
  expect(requests[0].abort).toHaveBeenCalledTimes(1);
});

test('a stream that is closed after an error response does not reconnect', async () => {
  const onGap = jest.fn();
  const closeStream = openEventStream('district', onGap);
  jest.advanceTimersByTime(0);
  Object.assign(requests[0], { readyState: FakeRequest.DONE, status: 503 }).onreadystatechange();
  closeStream();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onGap).toHaveBeenCalledTimes(1);
  expect(requests).toHaveLength(1);
});
