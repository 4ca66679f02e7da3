// The Firestore emulator can stall a client's listeners; see docs/testing.md.
jest.retryTimes(2, { logErrorsBeforeRetry: true });
