// Parses every Swift file under the given directories, and fails if one has a syntax error. It checks no types.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Parser from 'tree-sitter';
import Swift from 'tree-sitter-swift';

const parser = new Parser();
parser.setLanguage(Swift);

function findFirstError(node) {
  const child = node.children.find(({ hasError, isMissing }) => hasError || isMissing);
  return child ? findFirstError(child) : node;
}

const filePaths = process.argv.slice(2).flatMap((directory) =>
  readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith('.swift') && !name.includes('node_modules'))
    .map((name) => path.join(directory, name)),
);
if (filePaths.length === 0) throw new Error('The directory arguments contain no .swift file.');

for (const filePath of filePaths) {
  const { rootNode } = parser.parse(readFileSync(filePath, 'utf8'));
  if (!rootNode.hasError) continue;
  const { row, column } = findFirstError(rootNode).startPosition;
  console.error(`${filePath}:${row + 1}:${column + 1}: syntax error`);
  process.exitCode = 1;
}
console.log(`Parsed ${filePaths.length} Swift files.`);
