import { invalidInput, type Refusal } from '../common/refusal';

export const codeTaken = (code: string): Refusal =>
  invalidInput(
    { zh: `台账中已有编号 ${code}。`, en: `The register already has the code ${code}.` },
    'code',
  );
