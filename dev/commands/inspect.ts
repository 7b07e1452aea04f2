import { inspectFile } from './inspectFile';

async function printReports(filePaths: readonly string[]): Promise<void> {
  if (filePaths.length === 0) {
    console.error('Usage: npm run -s inspect -- FILE...');
    process.exitCode = 1;
  }
  for (const filePath of filePaths) console.log(JSON.stringify(await inspectFile(filePath)));
}

void printReports(process.argv.slice(2));
