// Numbers are stored in E.164, but an error can also quote a Chinese mobile number as it was typed.
const PHONE = /(?<![\w-])(?:\+\d{8,15}|(?:86)?1[3-9]\d{9})(?![\w-])/g;
const SHOWN_DIGITS = 4;

function withoutPhones(text: string): string {
  return text.replace(PHONE, (phone) => `…${phone.slice(-SHOWN_DIGITS)}`);
}

/** Only these parts: libraries hang rows, queries and whole connections on their errors. */
export function loggableError(thrown: unknown): object {
  const { name, code, message, stack, cause } = Object(thrown) as Partial<NodeJS.ErrnoException>;
  return {
    type: name,
    code,
    message: withoutPhones(String(message ?? thrown)),
    stack: stack && withoutPhones(stack),
    cause: cause === undefined ? undefined : loggableError(cause),
  };
}
