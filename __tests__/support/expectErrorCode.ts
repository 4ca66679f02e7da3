import type { ErrorCode } from '@clubroom/domain';

/** Expects the callable `request` to reject with the `DomainError` of `code`. */
export function expectErrorCode(request: Promise<unknown>, code: ErrorCode) {
  return expect(request).rejects.toMatchObject({ details: { code } });
}
