import { atom } from "jotai/vanilla";

interface SnackbarContent {
  message: string;
  action?: { label: string; onPress(): void };
}

/** Set this atom to show a snackbar on whichever screen has the focus. */
export const snackbarAtom = atom<SnackbarContent | null>(null);
