import type { DetailField, EventWording } from '../audit/wording';

export const teamCatalogue = {
  team_inspection: {
    create: { zh: '发起了联合检查', en: 'planned the team inspection' },
    conclude: { zh: '填写结论并签署了联合检查', en: 'concluded and signed the team inspection' },
    sign: { zh: '签署了联合检查', en: 'signed the team inspection' },
    cancel: { zh: '取消了联合检查', en: 'cancelled the team inspection' },
    hand_over: { zh: '更换了联合检查的组长：', en: 'changed the leader of the team inspection' },
  },
} satisfies Record<string, EventWording>;

export const teamAuditFields: Record<string, DetailField> = {
  teamLeader: { zh: '组长', en: 'Leader' },
  teamMembers: { zh: '检查组成员', en: 'Members' },
  teamParts: { zh: '分工', en: 'Parts' },
  teamConclusion: { zh: '检查结论', en: 'Conclusion' },
};
