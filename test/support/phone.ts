import { readFileSync } from 'node:fs';

import type { Services } from '@/services/services';

import { openSqlJsDatabase } from './sqlJsDatabase';
import { openTestRuntime } from './testRuntime';
import { createTestServices, createTestWorld } from './testServices';

const catalogConnection = openSqlJsDatabase(readFileSync('assets/data/catalog.db'));

/** Services whose ids start with `name`, so that two phones never create the same id. They share one catalog. */
export function createPhoneServices(name: string): Services {
  const services = createTestServices(createTestWorld());
  return {
    ...services,
    databases: { ...services.databases, openCatalog: () => catalogConnection },
    system: { ...services.system, createId: () => `${name}-${services.system.createId()}` },
  };
}

export const openPhone = (name: string) => openTestRuntime(createPhoneServices(name));
