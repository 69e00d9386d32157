import {execa} from 'execa';

const COMMITTED_DIRECTORY = 'src/shared/api/generated';
const OUTPUT_DIRECTORY = 'build/generated-api';

await execa({preferLocal: true})`openapi-ts --output ${OUTPUT_DIRECTORY}`;

const diff = await execa({
  reject: false,
})`git diff --no-index --quiet ${COMMITTED_DIRECTORY} ${OUTPUT_DIRECTORY}`;

if (diff.failed) {
  console.error(
    `${COMMITTED_DIRECTORY} does not match server/openapi.json. Run: npm run generate:api`,
  );
  process.exit(1);
}
