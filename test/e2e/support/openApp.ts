import { randomUUID } from 'node:crypto';
import type { Browser, JSHandle } from 'playwright-core';
import type { StandInControls } from '../../../dev/standIns/createStandIns';
import type { Project } from '../../../src/core/project/Project';
import type { Workout } from '../../../src/core/workout/Workout';
import type { Flows } from '../../../src/flows/createFlows';
import { createTileServerControl } from '../../tileServer/createTileServerControl';
import { serveWebApp } from './serveWebApp';
import { getEnvironment } from './startEnvironment';

export interface AppOptions {
  readonly width?: number;
  readonly height?: number;
  readonly deviceScaleFactor?: number;
  /** The phone's language and region. `en-US` gives miles. */
  readonly locale?: string;
}

interface AppWindow {
  readonly standIns: StandInControls;
  readonly flows: Flows;
}

export type App = Awaited<ReturnType<typeof openApp>>;

const ACTION_TIMEOUT_MS = 90_000;

/** Opens a fresh install at phone size, on its empty Library. */
export async function openApp(browser: Browser, options: AppOptions = {}) {
  const { width = 390, height = 780, deviceScaleFactor = 1, locale = 'en-GB' } = options;
  const { buildDirectory, config } = getEnvironment();
  const tileServer = { ...config.tileServer, token: `pk.${randomUUID()}` };
  const server = await serveWebApp(buildDirectory, { ...config, tileServer });
  const context = await browser.newContext({ viewport: { width, height }, deviceScaleFactor, locale });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();

  /** Uncaught exceptions, and whatever the app reported to its monitor. */
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isHttpFailure = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isHttpFailure) errors.push(message.text());
  });

  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const waitForLibrary = () => page.getByRole('heading').first().waitFor();

  /** Runs `run` in the page, so it cannot use variables from outside; pass them as `parameter`. */
  async function evaluate<Value, Parameter = undefined>(
    run: (appWindow: AppWindow, parameter: Parameter) => Value | Promise<Value>,
    parameter?: Parameter,
  ): Promise<Value> {
    const appWindow: JSHandle = await page.evaluateHandle('window');
    return appWindow.evaluate(run as never, parameter);
  }

  /** Stores a project without going through the Import sheet. */
  async function addProject(workout: Workout, choices: Partial<Project> = {}): Promise<string> {
    return evaluate(
      async ({ flows: { library } }, { workout, choices }) => {
        const added = await library.addProject(workout, { title: 'Test workout' });
        if (!added.ok) throw new Error(`addProject failed with ${added.failure.kind}`);
        const loaded = (await library.loadProject(added.value))!;
        await library.saveProject({ ...loaded, project: { ...loaded.project, ...choices } });
        return added.value;
      },
      { workout, choices },
    );
  }

  await page.goto(server.url);
  await waitForLibrary().catch((cause) => {
    throw new Error(`the app did not start:\n${errors.join('\n')}`, { cause });
  });

  return {
    page,
    errors,
    /** The tile stand-in's log and faults, for this app alone. */
    tiles: createTileServerControl(tileServer.url, tileServer.token),
    evaluate,
    addProject,
    getButton,
    pressButton: (name: string | RegExp) => getButton(name).click(),
    /** From the Library: adds a project and opens it in the editor. */
    async openProject(workout: Workout, choices: Partial<Project> = {}) {
      await addProject(workout, choices);
      await page
        .getByText(choices.title ?? 'Test workout', { exact: true })
        .first()
        .click();
      await page.getByRole('slider').first().waitFor();
    },
    async openTab(name: string) {
      await page.getByRole('switch', { name: 'Advanced' }).check();
      await page.getByRole('tab', { name, exact: true }).click();
    },
    /** Waits until the preview has all its tiles, or has failed. */
    async waitForPreview() {
      const preview = page.locator('[role="img"]:has(iframe)').filter({ visible: true });
      await preview.and(page.locator('[aria-busy="false"]')).waitFor();
      return preview;
    },
    /** Taps a slider at `fraction` of its range. */
    async setSlider(name: string, fraction: number) {
      const slider = page.getByRole('slider', { name, exact: true });
      await slider.scrollIntoViewIfNeeded();
      const range = (await slider.locator('> div').boundingBox())!;
      await page.mouse.click(range.x + fraction * range.width, range.y + range.height / 2);
    },
    getProject: () => evaluate(({ flows }) => flows.store.get(flows.editor.projectAtom)!),
    getStoryboard: () => evaluate(({ flows }) => flows.store.get(flows.editor.storyboardAtom)!),
    /** Kills the app and launches it again, on the Library. */
    async restart() {
      await page.reload();
      await waitForLibrary();
    },
    async close() {
      await context.close();
      server.close();
    },
  };
}
