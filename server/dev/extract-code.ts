export function extractCode(text: string | undefined): string | undefined {
  return text?.match(/\b\d{6}\b/)?.[0];
}
