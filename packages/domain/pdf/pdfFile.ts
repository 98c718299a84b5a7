export const PDF_TYPE = "application/pdf";
export const PDF_MAX_MB = 50;

/** Mail apps often give an attachment no type, and browsers a download no extension. */
export const isPdf = ({ name, mimeType }: { name: string; mimeType: string }): boolean =>
  mimeType === PDF_TYPE || /\.pdf$/i.test(name);
