import { createInjectedAtom } from "../../atoms/serviceAtoms";
import type { DataTransfer } from "./services/createDataTransfer";

export const dataTransferAtom = createInjectedAtom<DataTransfer>("dataTransfer");
