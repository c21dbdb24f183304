import { dependencies } from "../../package.json";
import { buildLicenceCatalog } from "../../scripts/licences/buildLicenceCatalog";

const { fonts, packages } = buildLicenceCatalog(".");
const packageNames = packages.map(({ name }) => name);

test("lists every third-party library that the app depends on", () => {
  const libraryNames = Object.keys(dependencies).filter(
    (name) => !/^(@hapjang\/|@expo-google-fonts\/|pretendard$)/.test(name),
  );

  expect(packageNames).toEqual(expect.arrayContaining(libraryNames));
});

test("lists the dependencies of libraries and of workspaces", () => {
  expect(packageNames).toEqual(
    expect.arrayContaining(["@tanstack/query-core", "unicode-segmenter"]),
  );
});

test.each(["jest", "express", "metro", "@babel/core", "@hapjang/contracts"])("omits %s", (name) => {
  expect(packageNames).not.toContain(name);
});

test.each(["Gowun Batang", "Newsreader", "Pretendard"])(
  "gives %s its Open Font License",
  (name) => {
    expect(fonts.find((font) => font.name === name).text).toContain(
      "SIL OPEN FONT LICENSE Version 1.1",
    );
  },
);

test("joins hard-wrapped lines", () => {
  expect(packages.find(({ name }) => name === "react").text).toContain(
    "obtaining a copy of this software and associated documentation files",
  );
});
