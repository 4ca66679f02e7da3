import type { SeedData } from './SeedData';

export function seedAdmin(_seedData: SeedData): Promise<void> {
  return Promise.resolve();
}
