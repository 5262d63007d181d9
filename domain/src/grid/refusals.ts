import { Refusal } from '../common/refusal';

export const governmentOnly = (): Refusal =>
  new Refusal(403, 'government_only', {
    zh: '只有政府单位可以管理网格。',
    en: 'Only a government body has grid cells.',
  });

export const cellNameTaken = (): Refusal =>
  new Refusal(
    409,
    'name_taken',
    {
      zh: '已有同名网格（含已停用的）',
      en: 'A cell has this name already, perhaps an archived one',
    },
    'name',
  );

export const cellInUse = (): Refusal =>
  new Refusal(409, 'cell_in_use', {
    zh: '此网格内还有企业。请先让系统运营方将它们移到其他网格。',
    en: 'This cell still holds enterprises. Ask the operator to move them first.',
  });

export const notGeoJson = (): Refusal =>
  new Refusal(400, 'not_geojson', {
    zh: '无法读取此文件。请另存为 UTF-8 编码的 GeoJSON。',
    en: 'This file cannot be read. Save it as GeoJSON in UTF-8.',
  });

export const tooManyFeatures = (most: number): Refusal =>
  new Refusal(400, 'too_many_features', {
    zh: `一次最多导入 ${most} 个网格，请拆分文件。`,
    en: `A file can hold at most ${most} cells. Split it.`,
  });
