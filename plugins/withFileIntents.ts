import type { ConfigPlugin } from 'expo/config-plugins';
import { withMainActivityCode } from './insertCode';

const KOTLIN_STATEMENTS = `
    if (savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      // Android repeats the launch intent when it restores an activity.
      intent = Intent.makeMainActivity(componentName)
    } else if (intent.action == Intent.ACTION_VIEW) {
      // JavaScript that outlived the previous activity has already read its initial URL.
      val host = (application as MainApplication).reactHost
      if (host.currentReactContext != null) host.onNewIntent(intent)
    }
`;

const KOTLIN_MEMBERS = `
  // React Native drops an intent that arrives while JavaScript is loading. This makes it the initial URL.
  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }
`;

/** Delivers a shared or opened file to JavaScript exactly once, in every state of the Android activity. */
const withFileIntents: ConfigPlugin = (config) =>
  withMainActivityCode(config, {
    tag: 'flyover-file-intents',
    imports: ['android.content.Intent'],
    members: KOTLIN_MEMBERS,
    onCreateStatements: KOTLIN_STATEMENTS,
  });

export default withFileIntents;
