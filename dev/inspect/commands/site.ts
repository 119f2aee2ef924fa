import { openCatalog } from '@test/support/openCatalog';

import { defineLineCommand, type Command } from '../command';
import { coordinatesSchema } from '../schemas';

export const inspectSite: Command = async function* (readLines) {
  const catalog = await openCatalog();
  yield* defineLineCommand(coordinatesSchema, (point) => catalog.describeSite(point))(readLines);
};
