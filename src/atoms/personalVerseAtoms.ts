import type { PersonalVerseStore } from "../core/records/personalVerseStore";
import { createServiceAtoms } from "./serviceAtoms";

export const { serviceAtom: personalVerseStoreAtom, stateAtom: personalVersesAtom } =
  createServiceAtoms<PersonalVerseStore>("personalVerseStore");
