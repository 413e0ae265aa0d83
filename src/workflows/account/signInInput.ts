export const CODE_LENGTH = 6;

/** The server validates the address. */
export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/**
 * Returns the code after the field's text has changed from `previousCode` to `text`. A whole
 * pasted code replaces what was typed, and a digit typed after a full code starts a new one.
 */
export function parseCodeInput(previousCode: string, text: string): string {
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : '';
  const addedDigits = extractDigits(addedText);
  const isNewCode =
    addedDigits.length >= CODE_LENGTH ||
    (addedDigits !== '' && previousCode.length === CODE_LENGTH);
  return (isNewCode ? addedDigits : extractDigits(text)).slice(0, CODE_LENGTH);
}
