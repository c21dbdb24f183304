import { existsSync } from "node:fs";
import path from "node:path";

import { APPLE_APP_REDIRECT_URL } from "@hapjang/contracts/api/auth";

import appConfig from "../../app.json";
import packageJson from "../../package.json";
import { findCaptures } from "../support/findCaptures";
import {
  complicationTarget,
  IOS_DIRECTORY,
  listFiles,
  phoneTarget,
  PROJECT_DIRECTORY,
  readText,
  referencedPaths,
  targets,
  watchTarget,
} from "./xcodeProject";

test("every Swift and Objective-C file belongs to a target", () => {
  const sourcePaths = listFiles(IOS_DIRECTORY).filter((file) => /\.(swift|mm?)$/.test(file));

  expect(new Set(targets.flatMap((target) => target.sourcePaths))).toEqual(new Set(sourcePaths));
});

test("every file that the project references exists", () => {
  expect(referencedPaths.filter((file) => !existsSync(file))).toEqual([]);
});

test("the bridging header is a file of the project", () => {
  const headerPath = phoneTarget.buildSettings.SWIFT_OBJC_BRIDGING_HEADER;

  expect(referencedPaths).toContain(path.join(IOS_DIRECTORY, headerPath));
});

test("no file carries the name of React Native's template", () => {
  const templatePattern = /Hello ?(World|App)|org\.reactjs/;

  const files = listFiles(IOS_DIRECTORY).filter((file) => templatePattern.test(readText(file)));

  expect(files).toEqual([]);
});

test.each([phoneTarget, watchTarget])("the $name scheme builds its target", ({ id, name }) => {
  const scheme = readText(path.join(PROJECT_DIRECTORY, `xcshareddata/xcschemes/${name}.xcscheme`));

  expect(new Set(findCaptures(scheme, /BlueprintIdentifier = "(\w+)"/g))).toEqual(new Set([id]));
});

describe.each([
  { parent: phoneTarget, child: watchTarget, product: "HapjangWatch.app" },
  { parent: watchTarget, child: complicationTarget, product: "HapjangComplication.appex" },
])("$product", ({ parent, child, product }) => {
  test("is embedded in its parent", () => {
    expect(parent.embeddedProducts).toEqual([product]);
  });

  test("has a bundle id one level below its parent's", () => {
    const bundleIdPrefix = child.buildSettings.PRODUCT_BUNDLE_IDENTIFIER.replace(/\.\w+$/, "");

    expect(bundleIdPrefix).toBe(parent.buildSettings.PRODUCT_BUNDLE_IDENTIFIER);
  });
});

test("the watch app names the phone app as its companion", () => {
  expect(watchTarget.infoPlist.WKCompanionAppBundleIdentifier).toBe(
    phoneTarget.buildSettings.PRODUCT_BUNDLE_IDENTIFIER,
  );
});

test.each([watchTarget, complicationTarget])(
  "$name is entitled to the App Group that it opens",
  ({ entitlements, sourceText }) => {
    const groupIds = findCaptures(sourceText, /ApplicationGroupIdentifier: "(.+?)"/g);

    expect(entitlements["com.apple.security.application-groups"]).toEqual(groupIds);
  },
);

test.each([phoneTarget, watchTarget])("$name may use HealthKit", ({ entitlements, infoPlist }) => {
  expect(entitlements["com.apple.developer.healthkit"]).toBe(true);
  expect(infoPlist).toHaveProperty("NSHealthShareUsageDescription");
  expect(infoPlist).toHaveProperty("NSHealthUpdateUsageDescription");
});

test("the scene delegate that Info.plist names is a class of the phone app", () => {
  const { UISceneConfigurations } = phoneTarget.infoPlist.UIApplicationSceneManifest;
  const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;

  const className = UISceneDelegateClassName.replace("$(PRODUCT_MODULE_NAME).", "");

  expect(phoneTarget.sourceText).toContain(`class ${className}:`);
});

test("the HealthKitStore provider that package.json names is a class of the phone app", () => {
  const className = packageJson.codegenConfig.ios.modulesProvider.HealthKitStore;

  expect(findCaptures(phoneTarget.sourceText, /@implementation (\w+)/g)).toContain(className);
});

test("the phone app mounts the component that index.js registers", () => {
  expect(phoneTarget.sourceText).toContain(`withModuleName: "${appConfig.name}"`);
});

test("the phone app registers the URL scheme of the sign-in redirect", () => {
  const [scheme] = APPLE_APP_REDIRECT_URL.split(":");

  expect(phoneTarget.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([scheme]);
});
