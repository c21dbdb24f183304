import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { findCaptures } from "../support/findCaptures";
import { IOS_DIRECTORY, listFiles, phoneTarget, readText, watchTarget } from "./xcodeProject";

const ICON_PACKAGE_DIRECTORY = path.join(
  IOS_DIRECTORY,
  "../node_modules/@react-native-vector-icons/material-design-icons",
);
const PNG_COLOR_TYPE_RGB = 2;

function findResource(target, fileName) {
  return target.resourcePaths.find((file) => path.basename(file) === fileName);
}

function listFontPaths(filePaths) {
  return filePaths.filter((file) => /\.[ot]tf$/.test(file));
}

function readPngHeader(filePath) {
  const bytes = readFileSync(filePath);
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20), colorType: bytes[25] };
}

function listAssetImagePaths(target, assetName) {
  const assetDirectory = path.join(findResource(target, "Assets.xcassets"), assetName);
  const { images } = JSON.parse(readText(path.join(assetDirectory, "Contents.json")));
  return images.map(({ filename }) => path.join(assetDirectory, filename));
}

test("the phone app declares its own fonts and the one that the icon pod copies", () => {
  const podResourcePaths = listFiles(path.join(ICON_PACKAGE_DIRECTORY, "fonts"));

  const fontPaths = listFontPaths([...phoneTarget.resourcePaths, ...podResourcePaths]);

  expect(phoneTarget.infoPlist.UIAppFonts).toEqual(
    fontPaths.map((file) => path.basename(file)).sort(),
  );
});

test("the watch app declares the fonts that it bundles", () => {
  const fontPaths = listFontPaths(watchTarget.resourcePaths);

  expect(watchTarget.infoPlist.UIAppFonts).toEqual(
    fontPaths.map((file) => path.basename(file)).sort(),
  );
});

test.each(findCaptures(watchTarget.sourceText, /Font\.custom\("(.+?)"/g))(
  "a font of the watch app has the name %s",
  (fontName) => {
    // A font's name table is in big-endian UTF-16.
    const encodedName = Buffer.from(fontName, "utf16le").swap16();

    const fonts = listFontPaths(watchTarget.resourcePaths).map((file) => readFileSync(file));

    expect(fonts.some((font) => font.includes(encodedName))).toBe(true);
  },
);

test.each(["hands-pray", "meditation"])("the watch app has the code point of %s", (iconName) => {
  const glyphMapPath = path.join(ICON_PACKAGE_DIRECTORY, "glyphmaps/MaterialDesignIcons.json");

  const codePoint = JSON.parse(readText(glyphMapPath))[iconName];

  expect(watchTarget.sourceText).toContain(`\\u{${codePoint.toString(16).toUpperCase()}}`);
});

describe.each([phoneTarget, watchTarget])("$name", (target) => {
  test("has a 1024-pixel icon with no alpha channel, as the App Store requires", () => {
    const iconName = target.buildSettings.ASSETCATALOG_COMPILER_APPICON_NAME;

    const headers = listAssetImagePaths(target, `${iconName}.appiconset`).map(readPngHeader);

    expect(headers).toEqual([{ width: 1024, height: 1024, colorType: PNG_COLOR_TYPE_RGB }]);
  });

  test("bundles a privacy manifest", () => {
    expect(findResource(target, "PrivacyInfo.xcprivacy")).toBeDefined();
  });
});

test("both images of the launch screen exist", () => {
  const storyboardName = `${phoneTarget.infoPlist.UILaunchStoryboardName}.storyboard`;
  const storyboard = readText(findResource(phoneTarget, storyboardName));

  const imagePaths = findCaptures(storyboard, / image="(\w+)"/g).flatMap((imageName) =>
    listAssetImagePaths(phoneTarget, `${imageName}.imageset`),
  );

  expect(imagePaths.map(existsSync)).toEqual([true, true]);
});
