import { PAPER_NAMES } from '@safety/domain/audit/paper-events';
import { LEVEL_NAMES, STATE_NAMES } from '@safety/domain/hazards/model';
import type { Task } from '@safety/domain/inspections/views';
import type { TeamInspection } from '@safety/domain/teams/api';
import { describeDays, partName, TEAM_STATE_NAMES } from '@safety/domain/teams/model';

import { evidenceOf } from '../../evidence/attach';
import { loadTeam } from '../../inspections/teams/queries';
import { teamView } from '../../inspections/teams/views';
import { fromJson } from '../../platform/db/json';
import { type ExportContext, exportedByLine, localTime } from './context';
import type { Grid } from './grid';
import { Pages, type Picture, SIGNATURE_HEIGHT } from './page';
import { printable } from './pictures';
import { refuseIfForged } from './proven';
import {
  dotted,
  flagLines,
  paperNumber,
  resultCounts,
  stateLine,
  waiverLine,
} from './round-record';
import { roundLabelsIn } from './round-words';

const lines = (...parts: (string | null)[]): string => parts.filter(Boolean).join('\n');

function partsGrid(context: ExportContext, team: TeamInspection): Grid {
  const { language } = context;
  const label = roundLabelsIn(language);
  // A phone that was offline can still deliver a round that was waived.
  const concludedAt = team.members[0]?.signedAt;
  const isAfterConclusion = ({ run }: Task): boolean =>
    Boolean(run && concludedAt && run.receivedAt > concludedAt);
  return {
    columns: [
      { title: label.place, width: 130 },
      { title: label.inspector, width: 66 },
      { title: label.state },
      { title: label.results, width: 130 },
    ],
    rows: team.rounds.map((round) => ({
      cells: [
        lines(round.area, partName(team, round)),
        round.run?.byName ?? round.assigneeName ?? '',
        lines(
          dotted(stateLine(round, language), localTime(context, round.completedAt)),
          ...flagLines(round, language),
          waiverLine(context, round),
          isAfterConclusion(round) ? label.afterConclusion : null,
        ),
        resultCounts(round.results, language),
      ],
    })),
  };
}

function findingsGrid({ language }: ExportContext, { findings }: TeamInspection): Grid {
  const label = roundLabelsIn(language);
  return {
    columns: [
      { title: label.number, width: 92 },
      { title: label.place, width: 80 },
      { title: label.findings },
      { title: label.rectification, width: 120 },
    ],
    rows: findings.map(({ number, level, area, title, points, state, assigneeName, deadline }) => ({
      cells: [
        { text: lines(number, LEVEL_NAMES[level][language]), isBad: level === 'major' },
        area,
        lines(title, ...points.map((point) => dotted(label.point, point))),
        lines(STATE_NAMES[state][language], dotted(assigneeName, deadline)),
      ],
    })),
  };
}

export async function teamReport(context: ExportContext, id: string): Promise<Buffer> {
  const { platform, caller, language } = context;
  const { db } = platform;
  const label = roundLabelsIn(language);
  const row = await loadTeam(db, caller, id);
  const team = await teamView(db, caller, row);
  const { members, rounds, findings } = team;
  const files = await evidenceOf(db, caller.orgId, id);
  // Hazards that the results or the conclusion name are checked even if their rows are gone.
  const hazardIds = [
    ...findings.map((finding) => finding.id),
    ...(fromJson(row.hazardIds) ?? []),
    ...rounds.flatMap(({ results }) => results.flatMap(({ hazardId }) => hazardId ?? [])),
  ];
  await refuseIfForged(context, team.title, [id, ...fromJson(row.taskIds), ...new Set(hazardIds)]);

  const number = paperNumber(team.title, describeDays(team));
  const pages = new Pages(caller.directory.organisation.name, PAPER_NAMES.team[language], number);
  pages.heading(label.facts);
  pages.facts([
    [label.teamTitle, team.title],
    [label.state, TEAM_STATE_NAMES[team.state][language]],
    [label.leader, members[0]?.name],
    [label.members, dotted(...members.slice(1).map(({ name }) => name))],
    [
      label.totals,
      resultCounts(
        rounds.flatMap(({ results }) => results),
        language,
      ),
    ],
    [label.findings, String(findings.length)],
    [label.cancelReason, team.cancelReason],
  ]);
  pages.heading(label.parts);
  pages.grid(partsGrid(context, team));
  if (findings.length > 0) pages.heading(label.findings);
  pages.grid(findingsGrid(context, team));
  const unchecked = rounds.flatMap(({ area, results }) =>
    results
      .filter(({ result }) => result === 'unchecked')
      .map(({ point, reason = '' }) => ({ cells: [area, point, reason] })),
  );
  if (unchecked.length > 0) pages.heading(label.unchecked);
  pages.grid({
    columns: [{ title: label.place, width: 130 }, { title: label.point }, { title: label.reason }],
    rows: unchecked,
  });
  if (team.cancelReason !== null) return pages.finish(exportedByLine(context));

  const signatures: Picture[] = [];
  for (const { name, signature, signedAt, hasLeft } of members) {
    const file = files.find((each) => each.id === signature?.id);
    signatures.push(
      file
        ? await printable(context, file, [name, localTime(context, signedAt)])
        : { jpeg: null, caption: dotted(name, hasLeft ? label.hasLeft : label.unsigned) },
    );
  }
  pages.signed(
    {
      heading: label.conclusion,
      words: [[label.conclusion, team.conclusion ?? label.noConclusion]],
      decision: [],
    },
    () => pages.pictures(signatures, SIGNATURE_HEIGHT),
  );
  return pages.finish(exportedByLine(context));
}
