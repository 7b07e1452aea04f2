import { toMegabytes } from '../../core/basics/units';
import { formatDuration } from '../../core/language/formatTime';
import type { Translator } from '../../core/language/Translator';
import type { StartFailure } from './createExportLauncher';
import { getFailureMessage } from './getFailureMessage';

/** Why an export did not start or finish, and what to do next. */
export function describeStartFailure(
  failure: StartFailure,
  t: Translator,
): { message: string; hint: string } {
  switch (failure.kind) {
    case 'locked':
      return { message: t('export.blocked.locked'), hint: t('export.blocked.editor.hint') };
    case 'privacyUndecided':
      return { message: t('export.blocked.privacy'), hint: t('export.blocked.editor.hint') };
    case 'tooLong':
      return {
        message: t('export.blocked.tooLong'),
        hint: t('export.blocked.tooLong.hint', { length: formatDuration(failure.maxDurationS) }),
      };
    case 'insufficientSpace':
      return {
        message: t('storage.full'),
        hint: t('export.blocked.space.hint', { value: toMegabytes(failure.missingBytes) }),
      };
    default: {
      const { title, hint } = getFailureMessage(failure.kind);
      return { message: t(title), hint: t(hint) };
    }
  }
}
