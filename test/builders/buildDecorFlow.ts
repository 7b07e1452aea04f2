import { createDecorFlow } from '../../src/flows/decor/createDecorFlow';
import { buildBasePorts } from './buildBasePorts';
import { buildFlowContext } from './buildFlowContext';
import { buildWorkout } from './buildWorkout';

const workout = buildWorkout({ durationS: 1800, intervalS: 5 });

/** The flow on an open Free project: a 60 s video of a run that starts at 09:00 local time and lasts 30 minutes. */
export async function buildDecorFlow({ photos = {}, choices = {} } = {}) {
  const { ports, device } = await buildBasePorts();
  const context = await buildFlowContext({ ...ports, photos });
  const { store, library, editor, notices } = context;
  const flow = createDecorFlow(context);

  async function openNewProject() {
    const edit = (project) => ({ ...project, lengthMode: 'fixed', fixedS: 60, ...choices });
    await editor.openProject((await library.addProject(workout, { title: 'Run', edit })).value);
  }

  await openNewProject();
  return {
    flow,
    store,
    editor,
    device,
    openNewProject,
    getProject: () => store.get(editor.projectAtom),
    getItems: () => store.get(flow.itemsAtom),
    getSheetItem: () => store.get(flow.sheetItemAtom),
    getNotice: () => store.get(notices.noticeAtom),
  };
}
