import type { SeedData } from './SeedData';

export function seedChats(_seedData: SeedData): Promise<void> {
  return Promise.resolve();
}
