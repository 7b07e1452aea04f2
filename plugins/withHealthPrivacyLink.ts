import type { ConfigPlugin } from 'expo/config-plugins';
import { withMainActivityCode } from './insertCode';

const toKotlinString = (text: string) => JSON.stringify(text).replaceAll('$', '\\$');

const createKotlinMembers = (privacyUrl: string) => `
  override fun onResume() {
    super.onResume()
    when (intent.action) {
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE", "android.intent.action.VIEW_PERMISSION_USAGE" -> {
        intent = Intent.makeMainActivity(componentName)
        startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(${toKotlinString(privacyUrl)})))
      }
    }
  }
`;

/**
 * The privacy policy link in Health Connect's dialog starts the app, which must then show the policy.
 * It relies on withFileIntents to keep the activity's `intent` current.
 */
const withHealthPrivacyLink: ConfigPlugin<string | undefined> = (config, privacyUrl) => {
  if (!privacyUrl) return config;
  return withMainActivityCode(config, {
    tag: 'flyover-health-privacy-link',
    members: createKotlinMembers(privacyUrl),
    imports: ['android.content.Intent', 'android.net.Uri'],
  });
};

export default withHealthPrivacyLink;
