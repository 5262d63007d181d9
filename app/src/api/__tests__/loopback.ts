import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Me } from '@safety/domain/accounts/api';
import type { Refusal } from '@safety/domain/common/refusal';

export interface Heard {
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

type Script = (request: Heard, response: ServerResponse) => void;

export function answer(response: ServerResponse, body: object, status = 200): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

export function refuse(response: ServerResponse, { status, code, text, field }: Refusal): void {
  answer(response, { code, message: text.en, field }, status);
}

export function person(id: string, ...orgIds: string[]): Me {
  return {
    id,
    name: id,
    phone: null,
    email: null,
    language: 'en',
    isOperator: false,
    memberships: orgIds.map((orgId) => ({
      orgId,
      orgName: orgId,
      orgType: 'enterprise',
      timeZone: 'Asia/Shanghai',
      name: id,
      roles: ['admin'],
      departmentId: null,
      headOf: [],
      verbs: ['member'],
    })),
  };
}

/** A real HTTP server that a test scripts, to produce faults that the product's server will not. */
export class Loopback {
  routes: Record<string, Script> = {};
  private requests: Heard[] = [];
  private readonly server = createServer((request, response) => {
    const chunks: Buffer[] = [];
    request.on('data', (chunk) => chunks.push(chunk));
    request.on('end', () => {
      const path = request.url?.replace(/^\/api|\?.*/g, '') ?? '';
      const heard = { path, headers: request.headers, body: Buffer.concat(chunks).toString() };
      this.requests.push(heard);
      (this.routes[path] ?? (() => answer(response, {})))(heard, response);
    });
  });

  async start(): Promise<string> {
    await new Promise<void>((listening) => this.server.listen(0, '127.0.0.1', listening));
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  heard(path: string): Heard[] {
    return this.requests.filter((request) => request.path === path);
  }

  stop(): void {
    this.server.closeAllConnections();
    this.server.close();
  }
}
