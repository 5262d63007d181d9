import type { DetailField, EventWording } from '../audit/wording';

export const gridCatalogue = {
  grid_cell: {
    create: { zh: '创建了网格', en: 'created the grid cell' },
    update: { zh: '修改了网格', en: 'edited the grid cell' },
    place: { zh: '将企业划入网格', en: 'placed an enterprise in the grid cell' },
    remove: { zh: '将企业移出网格', en: 'took an enterprise out of the grid cell' },
    locate: { zh: '记录了企业坐标：', en: 'recorded the position of' },
  },
} satisfies Record<string, EventWording>;

export const gridFields: Record<string, DetailField> = {
  gridOfficers: { zh: '网格员', en: 'Grid officers' },
  shapeChanged: { zh: '修改了边界', en: 'Shape changed' },
  enterprise: { zh: '企业', en: 'Enterprise' },
  coordinates: { zh: '坐标', en: 'Coordinates' },
};
