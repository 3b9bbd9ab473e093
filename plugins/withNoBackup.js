const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const withAndroidFile = require("./withAndroidFile");

const EXCLUDED = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDED}
  </cloud-backup>
  <device-transfer>
${EXCLUDED}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup="false"` alone still lets the data be copied to a new phone. */
module.exports = (config) =>
  withAndroidManifest(withAndroidFile(config, "main/res/xml/no_backup.xml", RULES), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/no_backup";
    return mod;
  });
