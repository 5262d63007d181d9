import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

import type { QueryOf } from '@safety/domain/common/endpoint';
import type { Bilingual, Language } from '@safety/domain/common/language';
import { dayOf } from '@safety/domain/common/time';
import { equipmentName } from '@safety/domain/equipment/model';
import { filteredEquipment, placeOf } from '@safety/domain/equipment/register';
import { labelApi } from '@safety/domain/inspections/api';
import { type Labelled, labelLink } from '@safety/domain/inspections/labels';
import { labelCount } from '@safety/domain/inspections/refusals';
import { withinDepartment } from '@safety/domain/organisations/department-tree';
import { departmentName, type Directory } from '@safety/domain/organisations/directory';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Services } from '../organisations/directories';
import type { Caller } from '../platform/http/caller';
import { respond, type Route } from '../platform/http/routes';
import { sharedAddress } from '../platform/http/shared-address';

const MOST_LABELS = 600;
// In points. Six labels of 9 by 9 cm fit on A4, and a code of 5 cm reads at arm's length.
const [COLUMNS, ROWS, SIDE, CODE, PADDING] = [2, 3, 258, 140, 12];
const INVITATION: Bilingual = {
  zh: '扫码巡检 · 上报隐患',
  en: 'Scan to inspect or report a hazard',
};

interface Label {
  labelled: Labelled;
  name: string;
  /** The small print, after the organisation's name. */
  owner: string | null;
}

/** Draws with the origin at the label's top left corner. */
function drawLabel(
  pdf: PDFKit.PDFDocument,
  { name, owner, invitation }: Record<'name' | 'owner' | 'invitation', string>,
  modules: boolean[][],
): void {
  const width = SIDE - 2 * PADDING;
  const write = (text: string, y: number, height: number, size: number): void => {
    pdf.fontSize(size).text(text, PADDING, y, { width, height, align: 'center', ellipsis: true });
  };
  pdf.rect(0, 0, SIDE, SIDE).lineWidth(0.5).dash(3, { space: 3 }).stroke('gray');
  const fitsOneLine = pdf.fontSize(20).widthOfString(name) <= width;
  write(name, fitsOneLine ? 16 : 8, 42, fitsOneLine ? 20 : 13);
  write(invitation, 206, 20, 12);
  write(owner, 226, 28, 9);

  pdf.translate((SIDE - CODE) / 2, 58).scale(CODE / modules.length);
  modules.forEach((row, y) => row.forEach((dark, x) => dark && pdf.rect(x, y, 1, 1)));
  pdf.fill('black');
}

function areaLabels(
  directory: Directory,
  { departmentId, areaId }: QueryOf<typeof labelApi.sheet>,
): Label[] {
  return [...directory.areas.values()]
    .filter(withinDepartment(directory, departmentId))
    .filter((area) => !area.archived && area.id === (areaId ?? area.id))
    .map((area) => ({
      labelled: { kind: 'area', id: area.id },
      name: area.name,
      owner: departmentName(directory, area.departmentId),
    }));
}

function equipmentLabels(
  caller: Caller,
  { equipmentId, ...filter }: QueryOf<typeof labelApi.equipment>,
): Label[] {
  const { directory, now } = caller;
  return filteredEquipment(directory, caller, filter, dayOf(now, directory.organisation.timeZone))
    .filter(({ id, status }) => status !== 'scrapped' && id === (equipmentId ?? id))
    .map((item) => ({
      labelled: { kind: 'equipment', id: item.id },
      name: equipmentName(item),
      owner: placeOf(directory, item),
    }));
}

async function labelSheet(
  { organisation }: Directory,
  labels: Label[],
  serverUrl: string | null,
  language: Language,
): Promise<Buffer> {
  if (labels.length === 0 || labels.length > MOST_LABELS) throw labelCount(MOST_LABELS);

  const [{ Pdf }, { encode }] = await Promise.all([import('../platform/print/pdf'), import('uqr')]);
  const pdf = new Pdf({ size: 'A4', margin: 0 });
  const left = (pdf.page.width - COLUMNS * SIDE) / 2;
  const top = (pdf.page.height - ROWS * SIDE) / 2;
  for (const [index, { labelled, name, owner }] of labels.entries()) {
    const place = index % (COLUMNS * ROWS);
    if (index > 0 && place === 0) pdf.addPage();
    pdf.save().translate(left + (place % COLUMNS) * SIDE, top + Math.floor(place / COLUMNS) * SIDE);
    drawLabel(
      pdf,
      { name, owner: `${organisation.name} · ${owner}`, invitation: INVITATION[language] },
      // Level Q still reads with a quarter of it dirty or scratched.
      encode(labelLink(serverUrl, labelled), { ecc: 'Q', border: 0 }).data,
    );
    pdf.restore();
    // A long sheet must not hold up other requests.
    await setImmediate();
  }
  pdf.end();
  return buffer(pdf);
}

interface LabelCall {
  caller: Caller;
  language: Language;
  request: FastifyRequest;
  reply: FastifyReply;
}

export function labelRoutes(services: Services): Route[] {
  async function send(call: LabelCall, labels: Label[]): Promise<FastifyReply> {
    const { caller, language, request, reply } = call;
    const address = sharedAddress(services, request);
    const sheet = await labelSheet(caller.directory, labels, address, language);
    return reply.type('application/pdf').send(sheet);
  }
  return [
    respond(labelApi.sheet, (call) => send(call, areaLabels(call.caller.directory, call.query))),
    respond(labelApi.equipment, (call) => send(call, equipmentLabels(call.caller, call.query))),
  ];
}
