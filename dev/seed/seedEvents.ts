import type { SeedData } from './SeedData';

export function seedEvents(_seedData: SeedData): Promise<void> {
  return Promise.resolve();
}
