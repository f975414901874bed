/** One persistent text value. */
export interface TextStore {
  readText(): Promise<string | null>;
  writeText(text: string): Promise<void>;
  deleteText(): Promise<void>;
}
