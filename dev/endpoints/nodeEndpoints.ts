import { z } from 'zod';
import { getEndpoints, LOOPBACK_HOST } from './endpoints';

const BASE_PORTS = { dev: 18000, test: 18020 };

const environment = z
  .object({
    CLUBROOM_STACK: z.enum(['dev', 'test']).default('test'),
    CLUBROOM_PORT_OFFSET: z.coerce.number().int().min(0).max(40_000).default(0),
    DEV_HOST: z.string().min(1).default(LOOPBACK_HOST),
  })
  .parse(process.env);

const host = environment.CLUBROOM_STACK === 'dev' ? environment.DEV_HOST : LOOPBACK_HOST;
const basePort = BASE_PORTS[environment.CLUBROOM_STACK] + environment.CLUBROOM_PORT_OFFSET;

export const endpoints = getEndpoints(`${host}:${basePort}`);
