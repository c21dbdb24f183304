/** Writes a handled failure to the device log. Nothing is sent off the phone. */
export type ReportError = (message: string, cause: unknown) => void;
