// Prints one JSON line per file: {"file", "candidates": [{"scientificName", "score"}]} or {"file", "error"}.
import { identifyFile } from './identifyFile';
import { loadModel } from './loadModel';
import { resolveArgumentPath } from './resolveArgumentPath';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run --silent identify -- FILE...');
  process.exit(2);
}

const model = await loadModel();
for (const file of files) {
  console.log(JSON.stringify({ file, ...(await identifyFile(resolveArgumentPath(file), model)) }));
}
