export interface SharedLink {
  title: string;
  /** Text that accompanies `url`; it must not repeat `url`. */
  message: string;
  url: string;
}

export interface Sharing {
  /** Opens the system share sheet. Dismissing the sheet is not an error. */
  shareLink(link: SharedLink): Promise<void>;
}

export interface Clipboard {
  setText(text: string): void;
}
