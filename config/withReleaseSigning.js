const { withAppBuildGradle } = require('expo/config-plugins');

/** Gradle reads the variables at build time, so a prebuild writes no secret to disk. */
const SIGNING_SCRIPT = `
def releaseKey = [
    ANDROID_KEYSTORE_PATH: System.getenv('ANDROID_KEYSTORE_PATH'),
    ANDROID_KEYSTORE_PASSWORD: System.getenv('ANDROID_KEYSTORE_PASSWORD'),
    ANDROID_KEY_ALIAS: System.getenv('ANDROID_KEY_ALIAS'),
    ANDROID_KEY_PASSWORD: System.getenv('ANDROID_KEY_PASSWORD'),
]
def missingKeyVariables = releaseKey.findAll { !it.value }.keySet().join(', ')

android {
    signingConfigs {
        release {
            if (!missingKeyVariables) {
                storeFile = file(releaseKey.ANDROID_KEYSTORE_PATH)
                storePassword = releaseKey.ANDROID_KEYSTORE_PASSWORD
                keyAlias = releaseKey.ANDROID_KEY_ALIAS
                keyPassword = releaseKey.ANDROID_KEY_PASSWORD
            }
        }
    }
    buildTypes {
        release {
            signingConfig = signingConfigs.release
        }
    }
}

tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    doFirst {
        if (missingKeyVariables) {
            throw new GradleException('A release build requires the environment variables ' + missingKeyVariables)
        }
    }
}
`;

/** Signs Android release builds with the key from the environment, not Expo's public debug key. */
module.exports = function withReleaseSigning(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    const contents = gradleConfig.modResults.contents.replace(SIGNING_SCRIPT, '') + SIGNING_SCRIPT;
    return { ...gradleConfig, modResults: { ...gradleConfig.modResults, contents } };
  });
};
