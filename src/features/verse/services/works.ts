import type { Language } from "../../../models/settings";
import balsimSuhaengJang from "../data/balsim-suhaeng-jang.json";
import beopseongGe from "../data/beopseong-ge.json";
import bequeathedTeachingSutra from "../data/bequeathed-teaching-sutra.json";
import bowangSammaeRon from "../data/bowang-sammae-ron.json";
import caigentan from "../data/caigentan.json";
import dhammapada from "../data/dhammapada.json";
import diamondSutra from "../data/diamond-sutra.json";
import fortyTwoSections from "../data/forty-two-sections.json";
import gyeChosimHaginMun from "../data/gye-chosim-hagin-mun.json";
import heartSutra from "../data/heart-sutra.json";
import platformSutra from "../data/platform-sutra.json";
import samantabhadraVows from "../data/samantabhadra-vows.json";
import seongaGwigam from "../data/seonga-gwigam.json";
import susimGyeol from "../data/susim-gyeol.json";
import suttaNipata from "../data/sutta-nipata.json";
import theragatha from "../data/theragatha.json";
import therigatha from "../data/therigatha.json";
import udana from "../data/udana.json";
import xinxinMing from "../data/xinxin-ming.json";
import zhengdaoGe from "../data/zhengdao-ge.json";

export interface VerseEntry extends Record<Language, { text: string; explanation: string }> {
  /** Identifies the passage of the original: `dhp:122`. */
  sourceId: string;
  /** The verse or chapter number, or `null` where editions do not agree on one. */
  reference: string | null;
}

/** The key order sets each work's phase. In this order, no work falls on consecutive days. */
export const ENTRIES_BY_WORK = {
  dhammapada,
  caigentan,
  suttaNipata,
  fortyTwoSections,
  gyeChosimHaginMun,
  seongaGwigam,
  beopseongGe,
  susimGyeol,
  zhengdaoGe,
  udana,
  balsimSuhaengJang,
  bowangSammaeRon,
  heartSutra,
  xinxinMing,
  platformSutra,
  samantabhadraVows,
  therigatha,
  theragatha,
  bequeathedTeachingSutra,
  diamondSutra,
} satisfies Record<string, VerseEntry[]>;

export type WorkKey = keyof typeof ENTRIES_BY_WORK;
