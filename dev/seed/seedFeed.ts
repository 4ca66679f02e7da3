import type { SeedData } from './SeedData';

export function seedFeed(_seedData: SeedData): Promise<void> {
  return Promise.resolve();
}
