import type { ErrorAnswer } from '@safety/domain/common/endpoint';
import { languageOf } from '@safety/domain/common/language';
import { changedMeanwhile, Refusal } from '@safety/domain/common/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { LostRace } from '../db/writes';

const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
const DATABASE_AWAY =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|SQLITE_BUSY|SQLITE_READONLY\w*|57P0\d|08\d+|53300)$/;
// node-postgres gives these no code.
const CONNECTION_LOST =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof LostRace) return changedMeanwhile();
  const { statusCode = 500, code = '', message } = error as Partial<FastifyError>;
  if (statusCode === 413) {
    return new Refusal(413, 'too_large', { zh: '请求内容过大。', en: 'The request is too large.' });
  }
  if (statusCode < 500) {
    return new Refusal(statusCode, 'bad_request', {
      zh: '无法读取请求，请检查地址和 JSON 格式。',
      en: 'The request could not be read. Check its address, and that its body is JSON.',
    });
  }
  if (DISK_FULL.test(code)) {
    return new Refusal(507, 'storage_full', {
      zh: '服务器磁盘已满，内容未保存。请联系系统运维人。',
      en: "The server's disk is full, so this was not saved. Tell the operator.",
    });
  }
  if (DATABASE_AWAY.test(code) || CONNECTION_LOST.test(message ?? '')) {
    return new Refusal(503, 'database_unavailable', {
      zh: '数据库暂时不可用，请稍后再试。',
      en: 'The database is not available. Try again shortly.',
    });
  }
  return new Refusal(500, 'server_error', {
    zh: '服务器出错，请稍后再试。',
    en: 'The server failed. Try again shortly.',
  });
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, text, field } = refusalFor(error);
  if (status >= 500 && !(error instanceof Refusal)) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  }
  const message = text[languageOf(request.headers['accept-language'])];
  const answer: ErrorAnswer = { code, message, field };
  // The rest of a refused upload is read and dropped, or the sender would never see the answer.
  request.raw.unpipe().resume();
  void reply.code(status).type('application/json').header('cache-control', 'no-store').send(answer);
}
