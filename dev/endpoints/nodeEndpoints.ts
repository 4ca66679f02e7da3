import { z } from 'zod';
import { getEndpoints, LOOPBACK_HOST, type Endpoints } from './endpoints';

const DEV_BASE_PORT = 18000;
const TEST_BASE_PORT = 18020;
const PORTS_PER_STACK = 16;
/** Keeps all ports of a checkout within a range of 100. */
export const MAX_STACK_COUNT = 4;

const stackIndexSchema = z.coerce.number().int().min(0).lt(MAX_STACK_COUNT);

const environment = z
  .object({
    CLUBROOM_STACK: z.enum(['dev', 'test']).default('test'),
    CLUBROOM_PORT_OFFSET: z.coerce.number().int().min(0).max(40_000).default(0),
    /** Set for the processes of a test stack, and for the Jest worker that uses it. */
    CLUBROOM_STACK_INDEX: stackIndexSchema.optional(),
    /** Set by Playwright for each worker. */
    TEST_PARALLEL_INDEX: stackIndexSchema.default(0),
    DEV_HOST: z.string().min(1).default(LOOPBACK_HOST),
  })
  .parse(process.env);

export function getTestEndpoints(stackIndex: number): Endpoints {
  const port = TEST_BASE_PORT + environment.CLUBROOM_PORT_OFFSET + stackIndex * PORTS_PER_STACK;
  return getEndpoints(`${LOOPBACK_HOST}:${port}`);
}

/** The first port after those of the test stacks, for servers that a single suite starts. */
export const FIRST_SERVICE_PORT = getTestEndpoints(MAX_STACK_COUNT).ports.app;

/** The stack of this process. */
export const endpoints =
  environment.CLUBROOM_STACK === 'dev'
    ? getEndpoints(`${environment.DEV_HOST}:${DEV_BASE_PORT + environment.CLUBROOM_PORT_OFFSET}`)
    : getTestEndpoints(environment.CLUBROOM_STACK_INDEX ?? environment.TEST_PARALLEL_INDEX);
