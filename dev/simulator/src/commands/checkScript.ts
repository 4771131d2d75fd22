import { checkFile } from './checkFile';

const USAGE = 'Usage: npm run script:check -- FILE [--chip S3]';

try {
  const { lines, hasErrors } = await checkFile(process.argv.slice(2));
  for (const line of lines) console.log(line);
  if (hasErrors) process.exitCode = 1;
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exitCode = 2;
}
