/** A value of the device that changes by itself. */
export interface Signal<Value> {
  current(): Value;
  subscribe(onChange: () => void): () => void;
  /** Where the value starts as an assumption: settles once the system has given the real one. */
  known?: Promise<unknown>;
}

export interface Clock {
  /** The phone's date in milliseconds since 1970. The user can set it to anything. */
  now(): number;
  /** Milliseconds that only ever rise while the app runs, whatever the date is set to. */
  ticks(): number;
}

export interface Links {
  /** Rejects where no app takes the link. */
  open(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** Apple's identifier for the type. */
  uti: string;
  text: string;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
