import { AndroidConfig, CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

interface Insertion {
  /** Marks the inserted lines, so that a second prebuild replaces them. */
  readonly tag: string;
  readonly code: string;
}

/** Inserts `code` above the first line that matches `anchor`, and throws if Expo's template has no such line. */
export function insertCode(source: string, anchor: RegExp, { tag, code }: Insertion): string {
  return CodeGenerator.mergeContents({ src: source, newSrc: code, tag, anchor, offset: 0, comment: '//' })
    .contents;
}

interface MainActivityCode {
  readonly tag: string;
  readonly imports: string[];
  readonly members: string;
  /** They run before `super.onCreate`. */
  readonly onCreateStatements?: string;
}

export const withMainActivityCode: ConfigPlugin<MainActivityCode> = (
  config,
  { tag, imports, members, onCreateStatements },
) =>
  withMainActivity(config, (mod) => {
    let source = AndroidConfig.CodeMod.addImports(mod.modResults.contents, imports, false);
    source = insertCode(source, /override fun onCreate\(/, { tag: `${tag}-members`, code: members });
    if (onCreateStatements) {
      source = insertCode(source, /super\.onCreate\(/, { tag: `${tag}-on-create`, code: onCreateStatements });
    }
    mod.modResults.contents = source;
    return mod;
  });
