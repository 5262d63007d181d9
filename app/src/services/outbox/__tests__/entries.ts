import { hazardApi } from '@safety/domain/hazards/api';

import { useSession } from '@/stores/session';

export const REPORT = hazardApi.report;

export function become(userId, orgId = 'plant', server = 'https://safety.example') {
  const memberships = [{ orgId: 'plant' }, { orgId: 'depot' }];
  useSession.setState({ server, orgId, me: userId && { id: userId, memberships } });
}

export function entry(id, { photos = 0, title = id, ...more } = {}) {
  return {
    id,
    title,
    kind: 'report',
    kindName: { zh: '上报', en: 'Report' },
    params: {},
    body: { id, title },
    media: Array.from({ length: photos }, (_, index) => ({ id: `${id}/${index}.`, bytes: 10 })),
    ...more,
  };
}
