import type { deliverMessage } from '../../../src/api/outbox.api';

/** Import this module first: unit tests do not hoist `jest.mock`. */
export const mockDeliverMessage: jest.MockedFunction<typeof deliverMessage> = jest.fn();

jest.mock('../../../src/api/outbox.api', () => ({ deliverMessage: mockDeliverMessage }));
jest.mock('../../../src/api/network.api', () => ({ resetConnection: jest.fn() }));
