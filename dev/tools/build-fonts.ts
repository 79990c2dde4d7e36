// Writes the app's copies of Literata. In the original, the breathing and accent of a Greek capital
// (Ὁ, Ἔ) have a negative left side bearing, and a phone clips them at the start of a line.
import { copyFile, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { FontIo, Ot } from "ot-builder";

const WEIGHTS = ["400Regular", "600SemiBold"];
const OUTPUT_DIRECTORY = new URL("../../mobile/assets/fonts/", import.meta.url);
const GREEK_CAPITAL = /(?=\p{Script=Greek})[\p{Lu}\p{Lt}]/u;

function resolveSource(path: string): string {
  return createRequire(import.meta.url).resolve(`@expo-google-fonts/literata/${path}`);
}

function getMinX(geometry: Ot.Glyph["geometry"]): number {
  switch (geometry?.type) {
    case Ot.Glyph.GeometryType.ContourSet:
      return Math.min(...geometry.contours.flat().map(({ x }) => Ot.Var.Ops.originOf(x)));
    case Ot.Glyph.GeometryType.TtReference:
      return getMinX(geometry.to.geometry) + Ot.Var.Ops.originOf(geometry.transform.dx);
    case Ot.Glyph.GeometryType.GeometryList:
      return Math.min(...geometry.items.map(getMinX));
    default:
      return Infinity;
  }
}

/** Moves a composite glyph right until its left side bearing is 0, and widens it by as much. */
function removeLeftOverhang(glyph: Ot.Glyph): void {
  const overhang = -getMinX(glyph.geometry);
  if (overhang <= 0 || glyph.geometry?.type !== Ot.Glyph.GeometryType.GeometryList) return;

  for (const component of glyph.geometry.items) {
    if (component.type !== Ot.Glyph.GeometryType.TtReference) continue;
    const dx = Ot.Var.Ops.add(component.transform.dx, overhang);
    component.transform = { ...component.transform, dx };
    component.useMyMetrics = false;
  }
  glyph.horizontal = { start: 0, end: Ot.Var.Ops.add(glyph.horizontal.end, overhang) };
}

for (const weight of WEIGHTS) {
  const fileName = `Literata_${weight}.ttf`;
  const source = await readFile(resolveSource(`${weight}/${fileName}`));
  const font = FontIo.readFont(FontIo.readSfntOtf(source), Ot.ListGlyphStoreFactory);
  for (const [codePoint, glyph] of font.cmap?.unicode.entries() ?? []) {
    if (GREEK_CAPITAL.test(String.fromCodePoint(codePoint))) removeLeftOverhang(glyph);
  }
  const sfnt = FontIo.writeFont(font);
  // The writer adds this table, which applies only to CFF outlines.
  sfnt.tables.delete("VORG");
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), FontIo.writeSfntOtf(sfnt));
}
await copyFile(resolveSource("LICENSE_FONT"), new URL("LICENSE", OUTPUT_DIRECTORY));
