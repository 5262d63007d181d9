import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

import { INVITE_LIFETIME, joinLink } from '@safety/domain/accounts/invite-code';
import type { AnswerOf } from '@safety/domain/common/endpoint';
import type { Bilingual } from '@safety/domain/common/language';
import { found } from '@safety/domain/common/refusal';
import { DAY, formatInZone } from '@safety/domain/common/time';
import { branchName, withinDepartment } from '@safety/domain/organisations/department-tree';
import { departmentName, statusOf } from '@safety/domain/organisations/directory';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { nobodyWaitsForACode, tooManyCodes } from '@safety/domain/organisations/people-refusals';

import { firstCode } from '../accounts/codes';
import { type Outcome, remove } from '../platform/db/writes';
import { secretAnswer } from '../platform/http/idempotency';
import { type Call, decide, respond, type Route } from '../platform/http/routes';
import { sharedAddress } from '../platform/http/shared-address';
import type { Platform } from '../platform/services';
import { personEvent } from './people';

const MOST_CODES = 1000;
// In points: eight slips down an A4 page, to be cut apart.
const [SLIPS, WIDTH, HEIGHT, MARGIN, PADDING, QR_SIDE] = [8, 535, 97, 30, 10, 77];

interface Slip {
  name: string;
  /** Tells namesakes apart. */
  about: string;
  code: string;
  link: string | null;
}

function instruction(server: string | null, expiry: string): Bilingual {
  if (!server) {
    return {
      zh: `请在应用中输入邀请码。仅限本人使用一次，${expiry} 前有效。`,
      en: `Enter the code in the app. For you alone, once, until ${expiry}.`,
    };
  }
  const address = `${server}/join`;
  return {
    zh: `扫码，或打开 ${address} 输入邀请码。仅限本人使用一次，${expiry} 前有效。`,
    en: `Scan, or enter the code at ${address}. For you alone, once, until ${expiry}.`,
  };
}

async function drawSlips(slips: Slip[], heading: string, footnote: string): Promise<Buffer> {
  const [{ Pdf }, { encode }] = await Promise.all([import('../platform/print/pdf'), import('uqr')]);
  const pdf = new Pdf({ size: 'A4', margin: 0 });
  const qrLeft = WIDTH - PADDING - QR_SIDE;
  const write = (text: string, y: number, height: number, size: number): void => {
    const box = { width: qrLeft - 2 * PADDING, height, ellipsis: true };
    pdf.fontSize(size).text(text, PADDING, y, box);
  };
  for (const [index, { name, about, code, link }] of slips.entries()) {
    if (index > 0 && index % SLIPS === 0) pdf.addPage();
    if (index % SLIPS === 0)
      pdf
        .fontSize(9)
        .text(heading, MARGIN, MARGIN / 2, { width: WIDTH, height: MARGIN / 2, ellipsis: true });
    pdf.save().translate(MARGIN, MARGIN + (index % SLIPS) * HEIGHT);
    pdf.rect(0, 0, WIDTH, HEIGHT).lineWidth(0.5).dash(3, { space: 3 }).stroke('gray');
    write(name, 5, 20, 13);
    write(about, 24, 14, 9);
    write(code, 37, 30, 20);
    write(footnote, 69, 26, 8);
    if (link) {
      const modules = encode(link, { border: 0 }).data;
      pdf.translate(qrLeft, PADDING).scale(QR_SIDE / modules.length);
      modules.forEach((row, y) => row.forEach((dark, x) => dark && pdf.rect(x, y, 1, 1)));
      pdf.fill('black');
    }
    pdf.restore();
    await setImmediate();
  }
  pdf.end();
  return buffer(pdf);
}

/** The file is drawn before anything is stored, so a failure voids nobody's code. */
async function issueSheet(
  platform: Platform,
  { caller, body, language, request, now }: Call<typeof peopleApi.codeSheet>,
): Promise<Outcome<AnswerOf<typeof peopleApi.codeSheet>>> {
  const { directory, orgId } = caller;
  const { name: organisation, timeZone } = directory.organisation;
  const waiting = [...directory.members.values()]
    .filter((member) => statusOf(member, now) === 'invited')
    .filter(withinDepartment(directory, body.departmentId))
    .sort((a, b) => (a.departmentId ?? '').localeCompare(b.departmentId ?? ''));
  if (waiting.length === 0) throw nobodyWaitsForACode();
  if (waiting.length > MOST_CODES) throw tooManyCodes(MOST_CODES);

  const server = sharedAddress(platform, request);
  const writes = [remove('inviteCodes', { orgId, userId: waiting.map(({ userId }) => userId) })];
  const slips = waiting.map((member) => {
    const { userId, name, departmentId, phone, email } = member;
    const { writes: stored, answer } = firstCode(platform.keys, { orgId, userId }, now);
    writes.push(...stored, personEvent(caller, member, 'reinvite'));
    const about = [phone ?? email, departmentName(directory, departmentId), organisation];
    const code = answer.inviteCode;
    return {
      name,
      about: about.filter(Boolean).join(' · '),
      code,
      link: server && joinLink(server, code),
    };
  });
  const expiry = formatInZone(now + INVITE_LIFETIME, timeZone);
  const department = body.departmentId && branchName(directory, body.departmentId)[language];
  const heading = [organisation, department].filter(Boolean).join(' · ');
  const pdf = await drawSlips(slips, heading, instruction(server, expiry)[language]);
  const key = String(request.headers['idempotency-key'] ?? '');
  return { writes, answer: { count: slips.length, pdf: pdf.toString('base64'), key } };
}

export function codeSheetRoutes(platform: Platform): Route[] {
  return [
    decide(peopleApi.codeSheet, (call) => issueSheet(platform, call)),
    // Codes are kept only as hashes, so the sheet's one copy is its encrypted answer.
    respond(peopleApi.codeSheetFile, async (call) => {
      const wanted = { key: call.params.key, since: call.now - DAY };
      const answer = await secretAnswer(platform, call as Call, wanted);
      const { pdf } = found(peopleApi.codeSheet.response.safeParse(answer).data);
      call.reply.type('application/pdf');
      return Buffer.from(pdf, 'base64');
    }),
  ];
}
