import type { RequestTemplate } from '@safety/domain/alerts/request-template';

import { grantedTo } from '../../organisations/grants';
import type { Database, Row } from '../../platform/db/tables';
import type { Keyring } from '../../platform/keyring';
import { isHostGranted } from '../../platform/networks';

const PURPOSE = 'group chat';

export function sealRequest(keys: Keyring, request: RequestTemplate): string {
  return keys.seal(PURPOSE, JSON.stringify(request));
}

export function requestOf(keys: Keyring, chat: Row<'groupChats'>): RequestTemplate {
  return JSON.parse(keys.unseal(PURPOSE, chat.sealedRequest));
}

export async function mayPostTo(db: Database, orgId: string, url: string): Promise<boolean> {
  return isHostGranted(new URL(url), await grantedTo(db, orgId, 'chatHosts'));
}
