const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

const TARGET = "expo-sharing-extension";

/** Apple wants a privacy manifest in each executable, and expo-sharing gives its extension none. */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET);

    // A phase is looked up by its label, and expo-sharing mislabels it: the file would go to the app.
    const phases = project.hash.project.objects.PBXResourcesBuildPhase;
    const phase = target.buildPhases.find(({ value }) => value in phases);
    phase.comment = "Resources";
    phases[`${phase.value}_comment`] = "Resources";

    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      groupName: TARGET,
      filepath: "../../targets/share/PrivacyInfo.xcprivacy",
      isBuildFile: true,
    });
    return mod;
  });
