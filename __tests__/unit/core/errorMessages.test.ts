import { MINUTE_MS, RateLimitError } from '@clubroom/domain';
import { toAppError } from '../../../src/api/core/toAppError';
import { getErrorMessage } from '../../../src/utils/getErrorMessage';

test.each([
  [1, 'Try again in a minute.'],
  [11 * MINUTE_MS + 1, 'Try again in 12 minutes.'],
])('a rate limit with retryAfterMs=%d states the time to wait', (retryAfterMs, expectedText) => {
  const callableError = {
    code: 'functions/resource-exhausted',
    details: { code: 'rate_limited', retryAfterMs },
  };
  for (const error of [callableError, new RateLimitError(retryAfterMs)]) {
    expect(getErrorMessage(toAppError(error))).toBe(
      `You’ve done this too often in a short time. ${expectedText}`,
    );
  }
});

test.each([null, new Error('ECONNRESET'), { code: 404 }])('%p gets the general text', (error) => {
  expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});
