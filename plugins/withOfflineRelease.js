const withAndroidFile = require("./withAndroidFile");

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** Takes INTERNET out of release builds, whichever library asks. Development needs it for Metro. */
module.exports = (config) => withAndroidFile(config, "release/AndroidManifest.xml", MANIFEST);
