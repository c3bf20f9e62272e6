const { withProjectBuildGradle } = require('expo/config-plugins');

const ROOT_PLUGIN_LINE = 'apply plugin: "expo-root-project"';
const COMPILE_SDK_OVERRIDE = `project(':react-native-camera-kit-no-google') { library ->
  library.plugins.withId('com.android.library') {
    library.androidComponents.finalizeDsl { android ->
      android.compileSdk = rootProject.ext.compileSdkVersion as int
    }
  }
}

`;

/** The camera module fixes its compileSdk at 34, which is below what React Native's libraries are built against. */
module.exports = function withCameraCompileSdk(config) {
  return withProjectBuildGradle(config, (gradleConfig) => {
    const { modResults } = gradleConfig;
    // The root plugins can evaluate the subprojects, so the override precedes them.
    if (!modResults.contents.includes(COMPILE_SDK_OVERRIDE))
      modResults.contents = modResults.contents.replace(
        ROOT_PLUGIN_LINE,
        COMPILE_SDK_OVERRIDE + ROOT_PLUGIN_LINE,
      );
    return gradleConfig;
  });
};
