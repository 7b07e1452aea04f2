import type { ConfigPlugin } from 'expo/config-plugins';
import { withMainActivityCode } from './insertCode';

const KOTLIN_STATEMENTS = `
    if (savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent = Intent.makeMainActivity(componentName)
    }
`;

/** Android repeats the launch intent when it restores an activity, which would import a shared file again. */
const withoutIntentReplay: ConfigPlugin = (config) =>
  withMainActivityCode(config, {
    tag: 'flyover-intent-replay',
    position: 'beforeSuperOnCreate',
    code: KOTLIN_STATEMENTS,
    imports: ['android.content.Intent'],
  });

export default withoutIntentReplay;
