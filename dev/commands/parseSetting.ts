import { z } from 'zod';
import { MARKER_KINDS } from '../../src/core/athlete/Marker';
import { ASPECTS } from '../../src/core/basics/frameGeometry';
import { MILLISECONDS_PER_SECOND } from '../../src/core/basics/units';
import { CAMERA_MODES } from '../../src/core/camera/Flight';
import { LANGUAGES } from '../../src/core/language/Language';
import { MAP_STYLES } from '../../src/core/maps/MapProvider';
import { MAP_COLORINGS } from '../../src/core/maps/MapSpec';
import { BUNDLED_TRACK_IDS } from '../../src/core/music/MusicChoice';
import { HIGHLIGHT_KINDS } from '../../src/core/overlay/Card';
import { PANEL_THEME_IDS, THEME_IDS } from '../../src/core/overlay/OverlaySpec';
import { setAspect, setDestination, setFixedLength, setSpeedup } from '../../src/core/project/lengthEdits';
import {
  DESTINATIONS,
  FRAME_RATES,
  RESOLUTIONS,
  type Project,
  type ProjectEdit,
} from '../../src/core/project/Project';
import { setPrivacyRadius, setTrim } from '../../src/core/project/routeEdits';
import { LINE_METRICS } from '../../src/core/route/LineStyle';
import { STAT_IDS } from '../../src/core/stats/StatId';
import { getSpan } from '../../src/core/workout/Series';
import { LEG_SPORTS, type Workout } from '../../src/core/workout/Workout';

type SettingSchema = z.ZodType<ProjectEdit>;

const numberSchema = z.string().min(1).pipe(z.coerce.number());

const createFieldSchema = <Field extends keyof Project>(
  field: Field,
  schema: z.ZodType<Project[Field]>,
): [string, SettingSchema] => [
  field,
  schema.transform((value): ProjectEdit => (project) => ({ ...project, [field]: value })),
];

const createToggleSchemas = (field: 'statToggles' | 'highlightToggles', ids: readonly string[]) =>
  ids.map((id): [string, SettingSchema] => [
    `${field}.${id}`,
    z.stringbool().transform((isOn): ProjectEdit => (project) => ({
      ...project,
      [field]: { ...project[field], [id]: isOn },
    })),
  ]);

function createTrimSchema(workout: Workout, edge: 'startS' | 'endS'): SettingSchema {
  return numberSchema.transform((timeMs): ProjectEdit => (project) => {
    const trim = {
      ...(project.trim ?? getSpan(workout.track.timeS)),
      [edge]: timeMs / MILLISECONDS_PER_SECOND,
    };
    const trimmed = setTrim(workout, trim)(project);
    if (trimmed === project)
      throw new Error(`a trim from ${trim.startS} s to ${trim.endS} s leaves no route`);
    return trimmed;
  });
}

function createSchemas(workout: Workout): Map<string, SettingSchema> {
  return new Map([
    ['destination', z.enum(DESTINATIONS).transform((destination) => setDestination(destination))],
    ['aspect', z.enum(ASPECTS).transform((aspect) => setAspect(aspect))],
    ['fixedS', numberSchema.transform((fixedS) => setFixedLength(fixedS))],
    ['speedup', numberSchema.transform((speedup) => setSpeedup(speedup))],
    ['privacyM', numberSchema.transform((privacyM) => setPrivacyRadius(privacyM))],
    ['trimStartT', createTrimSchema(workout, 'startS')],
    ['trimEndT', createTrimSchema(workout, 'endS')],
    createFieldSchema('lengthMode', z.enum(['auto', 'speedup', 'fixed'])),
    createFieldSchema('res', numberSchema.pipe(z.literal(RESOLUTIONS))),
    createFieldSchema('fps', numberSchema.pipe(z.literal(FRAME_RATES))),
    createFieldSchema('mode', z.enum(['simple', 'advanced'])),
    createFieldSchema('title', z.string()),
    createFieldSchema('sport', z.enum(LEG_SPORTS)),
    createFieldSchema('units', z.enum(['km', 'mi'])),
    createFieldSchema('videoLang', z.enum(LANGUAGES)),
    createFieldSchema('camera', z.enum(CAMERA_MODES)),
    createFieldSchema('cameraDistance', numberSchema.pipe(z.number().min(-1).max(1))),
    createFieldSchema('cameraHeading', z.enum(['auto', 'free', 'north'])),
    createFieldSchema('highlightEmphasis', numberSchema.pipe(z.number().min(0).max(1))),
    createFieldSchema('mapStyle', z.enum(MAP_STYLES)),
    createFieldSchema('mapColoring', z.enum(MAP_COLORINGS)),
    createFieldSchema('marker', z.enum(MARKER_KINDS)),
    createFieldSchema('themeId', z.enum(THEME_IDS)),
    createFieldSchema('raceName', z.string()),
    createFieldSchema('bib', z.string()),
    createFieldSchema('finishTimeS', numberSchema.pipe(z.number().positive())),
    createFieldSchema('panelTheme', z.enum(PANEL_THEME_IDS)),
    createFieldSchema('routeColor', z.string().regex(/^#[0-9a-f]{6}$/i)),
    createFieldSchema('routeColorBy', z.enum(['solid', ...LINE_METRICS])),
    createFieldSchema('privacyPasses', z.enum(['hide', 'show'])),
    createFieldSchema('skipStops', z.stringbool()),
    createFieldSchema(
      'music',
      z
        .enum(['none', ...BUNDLED_TRACK_IDS])
        .transform((id): Project['music'] =>
          id === 'none' ? { kind: id } : { kind: 'bundled', trackId: id },
        ),
    ),
    ...createToggleSchemas('statToggles', STAT_IDS),
    ...createToggleSchemas('highlightToggles', HIGHLIGHT_KINDS),
  ]);
}

/** Turns one `KEY=VALUE` argument into an edit. Throws for an unknown key or an invalid value. */
export function parseSetting(setting: string, workout: Workout): ProjectEdit {
  const [key = '', ...valueParts] = setting.split('=');
  const schemas = createSchemas(workout);
  const parsed = schemas.get(key)?.safeParse(valueParts.join('='));
  if (!parsed)
    throw new Error(`--set ${setting}: unknown key. The keys are ${[...schemas.keys()].join(', ')}.`);
  if (!parsed.success) throw new Error(`--set ${setting}: ${parsed.error.issues[0]?.message}`);
  return parsed.data;
}
