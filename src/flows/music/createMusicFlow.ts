import { atom, type Atom } from 'jotai/vanilla';
import { fail, succeed, type Result } from '../../core/basics/Result';
import { SECONDS_PER_MINUTE, toMegabytes } from '../../core/basics/units';
import type { MusicChoice, OwnSong } from '../../core/music/MusicChoice';
import {
  MAX_SONG_BYTES,
  MAX_SONG_DURATION_S,
  MIN_SONG_DURATION_S,
  type SongFailure,
} from '../../core/music/songLimits';
import { setMusic } from '../../core/project/musicEdits';
import type { PickedFile } from '../../ports/FilePicker';
import type { DiskFull } from '../../ports/FileStore';
import { STORAGE_FULL_NOTICE, type Notice } from '../createNotices';
import type { EngineLost } from '../engineClient/EngineClient';
import type { FlowContext } from '../FlowContext';

type ImportFailure = SongFailure | DiskFull | EngineLost;

/** The format is detected from the content, so every song is stored under one extension. */
const SONG_EXTENSION = 'audio';
const LIMIT_PARAMETERS = {
  maxMegabytes: toMegabytes(MAX_SONG_BYTES),
  maxMinutes: MAX_SONG_DURATION_S / SECONDS_PER_MINUTE,
  minSeconds: MIN_SONG_DURATION_S,
};

function describeFailure({ kind }: ImportFailure): Notice {
  if (kind === 'diskFull') return STORAGE_FULL_NOTICE;
  return {
    tone: 'error',
    messageKey: `music.failure.${kind}`,
    hintKey: `music.failure.${kind}.hint`,
    parameters: LIMIT_PARAMETERS,
  };
}

export function createMusicFlow({
  ports,
  store,
  engines,
  notices,
  library,
  editor,
}: Pick<FlowContext, 'ports' | 'store' | 'engines' | 'notices' | 'library' | 'editor'>) {
  const pendingFileAtom = atom<PickedFile | null>(null);

  async function importSong(file: PickedFile): Promise<Result<OwnSong, ImportFailure>> {
    if ((file.sizeBytes ?? 0) > MAX_SONG_BYTES) return fail({ kind: 'tooLarge' });
    const bytes = await file.readBytes().catch(() => null);
    if (!bytes?.length) return fail({ kind: 'unreadable' });
    if (bytes.length > MAX_SONG_BYTES) return fail({ kind: 'tooLarge' });

    const asset = await library.addAsset(bytes, SONG_EXTENSION);
    if (!asset.ok) return asset;
    const upload = await engines.background.uploadAsset(asset.value);
    if (!upload.ok) return upload;
    const analysis = await engines.background.call('analyzeSong', asset.value);
    if (!analysis.ok) return analysis;

    const name = file.name.replace(/(.)\.(mp3|m4a|wav)$/i, '$1');
    return succeed({ kind: 'own', assetId: asset.value, name, analysis: analysis.value, startS: 0 });
  }

  function cancelImport(): void {
    store.set(pendingFileAtom, null);
  }

  /** Plays the preview, so that the user hears the choice. */
  function chooseMusic(music: MusicChoice): void {
    cancelImport();
    editor.applyEdit(setMusic(music));
    if (music.kind !== 'none') editor.preview.play();
  }

  async function pickSong(): Promise<void> {
    const projectId = store.get(editor.projectAtom)?.id;
    editor.preview.pause();
    const [file] = await ports.filePicker.pickFiles('song');
    if (!file) return;

    notices.dismissNotice();
    store.set(pendingFileAtom, file);
    try {
      const song = await importSong(file);
      const isAbandoned =
        store.get(pendingFileAtom) !== file || store.get(editor.projectAtom)?.id !== projectId;
      if (isAbandoned) return;
      if (song.ok) chooseMusic(song.value);
      else notices.showNotice(describeFailure(song.failure));
    } finally {
      if (store.get(pendingFileAtom) === file) cancelImport();
    }
  }

  return {
    /** The song that is being read. */
    pendingFileAtom: pendingFileAtom as Atom<{ readonly name: string } | null>,
    chooseMusic,
    pickSong,
    cancelImport,
  };
}
