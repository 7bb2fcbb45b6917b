export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

export const TEXT_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export interface Files {
  /** Offers files of any type, since mail and cloud apps label a CSV in many ways. Empty if the driver cancels. */
  pick(options: { multiple: boolean }): Promise<PickedFile[]>;
  shareText(name: string, text: string, type: keyof typeof TEXT_TYPES): Promise<void>;
  /** Hands a page of HTML to the driver as a PDF. */
  sharePdf(name: string, html: string): Promise<void>;
  /** Removes the copies that sharing and picking leave behind. */
  clearCache(): Promise<void>;
}

/** A name with nothing in it that a file system would refuse. */
export function fileName(parts: string[], extension: string): string {
  return `${parts.join(' ').replace(/[^\p{L}\p{N}]+/gu, '-')}.${extension}`;
}
