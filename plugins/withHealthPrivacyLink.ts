import type { ConfigPlugin } from 'expo/config-plugins';
import { withMainActivityCode } from './insertCode';

const toKotlinString = (text: string) => JSON.stringify(text).replaceAll('$', '\\$');

const createKotlinMembers = (privacyUrl: string) => `
  private fun handlePrivacyRequest(request: Intent) {
    when (request.action) {
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE", "android.intent.action.VIEW_PERMISSION_USAGE" ->
        startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(${toKotlinString(privacyUrl)})))
    }
  }

  override fun onPostCreate(savedInstanceState: Bundle?) {
    super.onPostCreate(savedInstanceState)
    if (savedInstanceState == null) handlePrivacyRequest(intent)
  }

  override fun onNewIntent(intent: Intent) {
    super.onNewIntent(intent)
    handlePrivacyRequest(intent)
  }
`;

/** The privacy policy link in Health Connect's dialog starts the app, which must then show the policy. */
const withHealthPrivacyLink: ConfigPlugin<string | undefined> = (config, privacyUrl) => {
  if (!privacyUrl) return config;
  return withMainActivityCode(config, {
    tag: 'flyover-health-privacy-link',
    position: 'classBody',
    code: createKotlinMembers(privacyUrl),
    imports: ['android.content.Intent', 'android.net.Uri'],
  });
};

export default withHealthPrivacyLink;
