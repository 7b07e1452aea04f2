import { useAtomValue } from 'jotai';
import type { Translator } from '../../core/language/Translator';
import { useFlows } from './useFlows';

/** Translates into the app's language. */
export function useTranslator(): Translator {
  return useAtomValue(useFlows().settings.translatorAtom);
}
