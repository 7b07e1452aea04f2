import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({
  overrideConfig: typescript.configs.disableTypeChecked,
  ruleFilter: ({ ruleId }) => ruleId.includes('no-restricted'),
});

async function listViolatedRules(filePath, specifier) {
  const [{ messages }] = await eslint.lintText(`import '${specifier}';\n`, { filePath });
  return messages.map(({ ruleId }) => ruleId);
}

test.each([
  ['src/core/basics/example.ts', '../../ports/Storage'],
  ['src/core/basics/example.ts', '../project/Project'],
  ['src/engine/example.ts', '../core/project/Project'],
  ['src/ui/example.ts', '../adapters/storage/createStorage'],
  ['src/flows/example.ts', '../../dev/standIns/createObservable'],
  ['index.ts', './test/builders/buildWorkout'],
])('%s may not import the module %s', async (filePath, specifier) => {
  expect(await listViolatedRules(filePath, specifier)).toEqual(['import/no-restricted-paths']);
});

test.each([
  ['src/core/basics/example.ts', 'three'],
  ['src/flows/example.ts', 'react'],
  ['src/ui/example.ts', 'expo-file-system'],
])('%s may not import the package %s', async (filePath, specifier) => {
  expect(await listViolatedRules(filePath, specifier)).toEqual(['no-restricted-imports']);
});

test('a flow may import a port', async () => {
  expect(await listViolatedRules('src/flows/example.ts', '../ports/Storage')).toEqual([]);
});
