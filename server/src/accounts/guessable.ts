import { guessablePassword } from '@safety/domain/accounts/refusals';

import type { Contacts } from './logins';

/** Obvious passwords for this product, and the pinyin ones that the English list lacks. */
const OWN_WORDS =
  /^(workplace|safety|workplacesafety|inspection|admin|worker|anquan|xunjian|anquanxunjian|anquandiyi|anquanshengchan|guanliyuan|mima|woaini)$/;
const REPEATED = /^(.{1,4})\1+.?$/su;
const RUNS = ['01234567890123456789', '98765432109876543210', 'abcdefghijklmnopqrstuvwxyz'];
const PHONE_TAIL = 8;

export async function refuseGuessable(password: string, { phone, email }: Contacts): Promise<void> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const folded = password.normalize('NFKC').toLowerCase();
  const guessable =
    dictionary['passwords-common'].includes(folded) ||
    REPEATED.test(folded) ||
    RUNS.some((run) => run.includes(folded)) ||
    OWN_WORDS.test(folded.replace(/\P{L}/gu, '')) ||
    (phone !== null && folded.includes(phone.slice(-PHONE_TAIL))) ||
    (email !== null && [email, email.split('@')[0]].includes(folded));
  if (guessable) throw guessablePassword();
}
