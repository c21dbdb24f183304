import { atom } from "jotai/vanilla";

import type { AccountSession } from "../core/api/accountSession";
import { createServiceAtoms } from "./serviceAtoms";

export const { serviceAtom: accountSessionAtom, stateAtom: accountStateAtom } =
  createServiceAtoms<AccountSession>("accountSession");

/** `null` while signed out. */
export const accountAtom = atom((get) => get(accountStateAtom).account);

export const apiClientAtom = atom((get) => get(accountSessionAtom).apiClient);
