package APP_PACKAGE

import android.app.Activity
import android.app.AlertDialog
import android.os.Bundle

/** Shows the privacy summary when the user taps its link in Health Connect. */
class PrivacyRationaleActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    AlertDialog.Builder(this, android.R.style.Theme_DeviceDefault_Dialog_Alert)
      .setTitle(R.string.privacy_rationale_title)
      .setMessage(R.string.privacy_rationale_message)
      .setPositiveButton(android.R.string.ok, null)
      .setOnDismissListener { finish() }
      .show()
  }
}
