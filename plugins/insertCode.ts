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

const MAIN_ACTIVITY_ANCHORS = {
  classBody: /override fun onCreate\(/,
  beforeSuperOnCreate: /super\.onCreate\(/,
};

interface MainActivityInsertion extends Insertion {
  readonly position: keyof typeof MAIN_ACTIVITY_ANCHORS;
  readonly imports: string[];
}

export const withMainActivityCode: ConfigPlugin<MainActivityInsertion> = (config, insertion) =>
  withMainActivity(config, (mod) => {
    const source = AndroidConfig.CodeMod.addImports(mod.modResults.contents, insertion.imports, false);
    mod.modResults.contents = insertCode(source, MAIN_ACTIVITY_ANCHORS[insertion.position], insertion);
    return mod;
  });
