import { APPLE_APP_REDIRECT_URL } from "@hapjang/contracts/api/auth";
import glyphMap from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";
import { kebabCase } from "es-toolkit";

import appConfig from "../../app.json";
import { codegenConfig } from "../../package.json";
import { findCaptures } from "../support/findCaptures";
import { listCopiedFonts, listResources, readProjectFile } from "./androidProject";

function readPhoneSource(file: string): string {
  return readProjectFile(`android/app/src/main/kotlin/app/hapjang/${file}`);
}

function readAdapterSource(file: string): string {
  return readProjectFile(`src/core/platform/native/${file}`);
}

test("MainActivity renders the component that JavaScript registers", () => {
  expect(readPhoneSource("MainActivity.kt")).toContain(
    `getMainComponentName(): String = "${appConfig.name}"`,
  );
});

test.each([
  ["background/BackgroundTaskWorker.kt", "registerBackgroundTask.ts"],
  ["playback/MeditationPlaybackService.kt", "createAudioOutput.android.ts"],
])("%s starts the headless task that %s registers", (kotlinFile, adapterFile) => {
  const [taskKey] = findCaptures(readPhoneSource(kotlinFile), /TASK_KEY = "(\w+)"/g);

  expect(readAdapterSource(adapterFile)).toContain(`HEADLESS_TASK_KEY = "${taskKey}"`);
});

test.each(["createAudioOutput", "createWatchBridge"])(
  "MainApplication registers the TurboModule that %s imports",
  (adapterName) => {
    const [specName] = findCaptures(
      readAdapterSource(`${adapterName}.android.ts`),
      /from "\.\/(Native\w+)"/g,
    );

    const source = readPhoneSource("MainApplication.kt");

    expect(source).toContain(`import ${codegenConfig.android.javaPackageName}.${specName}Spec`);
    expect(source).toContain(`TurboModulePackage(${specName}Spec.NAME`);
  },
);

test("the phone app has a font file for each family of the theme", () => {
  const families = findCaptures(readProjectFile("src/theme/fonts.ts"), /: "(\w+-\w+)"/g);

  expect(families).not.toEqual([]);
  expect(new Set(listCopiedFonts("app"))).toEqual(new Set(families));
});

test("the icon that notifications name exists", () => {
  const [iconName] = findCaptures(
    readAdapterSource("notifeeNotifications.ts"),
    /smallIcon: "(\w+)"/g,
  );

  expect(listResources("common")).toContain(`drawable/${iconName}`);
});

test("the phone app receives the sign-in redirect", () => {
  const [scheme] = APPLE_APP_REDIRECT_URL.split(":");

  expect(readProjectFile("android/app/build.gradle")).toContain(
    `"appAuthRedirectScheme", "${scheme}"`,
  );
});

test("the watch's glyphs have the code points of the installed icon font", () => {
  const source = readProjectFile(
    "android/wear/src/main/kotlin/app/hapjang/wear/ui/components/WatchIcon.kt",
  );
  const glyphNames = findCaptures(source, /(\w+)\(0x/g);
  const codePoints = findCaptures(source, /\((0x\w+)\)/g).map(Number);

  expect(codePoints).not.toEqual([]);
  expect(codePoints).toEqual(glyphNames.map((name) => glyphMap[kebabCase(name)]));
});
