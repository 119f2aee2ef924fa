// Writes the JSON schemas of the watch and the headset, and their Swift types. With --check, only compares them.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { InputData, JSONSchemaInput, quicktype } from 'quicktype-core';
import { z } from 'zod';

import { snapshotSchema } from '@/domain/snapshot/schema';
import { domeSchema } from '@/features/headset/schema';

const SOURCES = [
  { name: 'Snapshot', schema: snapshotSchema, swiftDirectory: 'targets/watch-shared' },
  { name: 'Dome', schema: domeSchema, swiftDirectory: 'targets/headset' },
];

async function generateSwiftTypes(name: string, schema: string, schemaPath: string): Promise<string> {
  const input = new JSONSchemaInput(undefined);
  await input.addSource({ name, schema });
  const inputData = new InputData();
  inputData.addInput(input);
  const { lines } = await quicktype({
    inputData,
    lang: 'swift',
    leadingComments: [`Generated from ${schemaPath} by \`npm run generate:devices\`. Do not edit.`],
    rendererOptions: { initializers: false, protocol: 'equatable', sendable: true },
  });
  return lines.join('\n');
}

async function generateFiles(isCheck: boolean): Promise<void> {
  for (const { name, schema, swiftDirectory } of SOURCES) {
    const schemaPath = `targets/schemas/${name.toLowerCase()}.schema.json`;
    const jsonSchema = `${JSON.stringify(z.toJSONSchema(schema, { target: 'draft-7' }), null, 2)}\n`;
    const files = {
      [schemaPath]: jsonSchema,
      [`${swiftDirectory}/${name}.generated.swift`]: await generateSwiftTypes(name, jsonSchema, schemaPath),
    };
    for (const [path, contents] of Object.entries(files)) {
      if (!isCheck) writeFileSync(path, contents);
      else if (!existsSync(path) || readFileSync(path, 'utf8') !== contents) {
        console.error(`${path} is out of date. Run \`npm run generate:devices\` and commit the result.`);
        process.exitCode = 1;
      }
    }
  }
}

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });

void generateFiles(values.check ?? false);
