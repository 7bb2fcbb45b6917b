export interface Files {
  /** Hands a page of HTML to the driver as a PDF. */
  sharePdf(name: string, html: string): Promise<void>;
  /** Removes the copies that sharing and picking leave behind. */
  clearCache(): Promise<void>;
}

/** A name with nothing in it that a file system would refuse. */
export function fileName(parts: string[], extension: string): string {
  return `${parts.join(' ').replace(/[^\p{L}\p{N}]+/gu, '-')}.${extension}`;
}
