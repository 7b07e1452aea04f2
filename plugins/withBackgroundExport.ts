import type { ConfigPlugin } from 'expo/config-plugins';
import { withMainActivityCode } from './insertCode';

const KOTLIN_MEMBERS = `
  // A WebView freezes its page a minute after it is told that its window is hidden, so it is never told.
  override fun setContentView(view: View?) {
    val container = object : FrameLayout(this) {
      override fun dispatchWindowVisibilityChanged(visibility: Int) {
        super.dispatchWindowVisibilityChanged(View.VISIBLE)
      }
    }
    (view?.parent as? ViewGroup)?.removeView(view)
    container.addView(view)
    super.setContentView(container)
  }

  private val wakeLock by lazy {
    getSystemService(PowerManager::class.java)
      .newWakeLock(PowerManager.PARTIAL_WAKE_LOCK, "flyover:export")
      .apply { setReferenceCounted(false) }
  }

  // The app keeps the screen on while it works. For that time the CPU stays on too, even if the user locks the phone.
  override fun onWindowAttributesChanged(params: WindowManager.LayoutParams) {
    super.onWindowAttributesChanged(params)
    val isWorking = !isDestroyed && (params.flags and WindowManager.LayoutParams.FLAG_KEEP_SCREEN_ON) != 0
    // Android stops a dataSync service after 6 hours.
    if (isWorking) wakeLock.acquire(TimeUnit.HOURS.toMillis(6)) else wakeLock.release()
  }

  override fun onDestroy() {
    wakeLock.release()
    super.onDestroy()
  }
`;

/** A foreground service keeps the Android process alive, but neither the WebView's page nor the CPU running. */
const withBackgroundExport: ConfigPlugin = (config) =>
  withMainActivityCode(config, {
    tag: 'flyover-background-export',
    members: KOTLIN_MEMBERS,
    imports: [
      'android.os.PowerManager',
      'android.view.View',
      'android.view.ViewGroup',
      'android.view.WindowManager',
      'android.widget.FrameLayout',
      'java.util.concurrent.TimeUnit',
    ],
  });

export default withBackgroundExport;
